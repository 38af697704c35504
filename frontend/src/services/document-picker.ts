export type PickedDocument = {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
};

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface Haptics {
  playSelection(): void;
}

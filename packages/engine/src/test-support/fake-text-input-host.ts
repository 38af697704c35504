import {
  applyEdit,
  DEFAULT_FIELD_TRAITS,
  type EnterAction,
  type FieldSnapshot,
  type FieldText,
  type FieldTraits,
  type InputSession,
  type TextEdit,
  type TextInputPort,
} from '../session';

export type HostFaults = {
  /** The number of snapshots that stay queued until later edits or `flushSnapshots`. */
  readonly echoDelay?: number;
  /** What the keyboard can read of the field. */
  readonly readText?: (text: FieldText) => FieldText | null;
};

type HostListener = Pick<InputSession, 'startField' | 'reconcile'>;

const EMPTY_TEXT: FieldText = { textBefore: '', selectedText: '', textAfter: '' };

/** A text field in memory that echoes edits as a native host does, with optional faults. */
export class FakeTextInputHost implements TextInputPort {
  readonly edits: TextEdit[] = [];
  readonly performedActions: EnterAction[] = [];
  field = EMPTY_TEXT;

  private readonly faults: HostFaults;
  private readonly queuedNotifications: (() => void)[] = [];
  private listener: HostListener | null = null;
  private sessionId = 0;
  private editNumber = 0;

  constructor(faults: HostFaults = {}) {
    this.faults = faults;
  }

  connect(listener: HostListener): void {
    this.listener = listener;
  }

  getText(): string {
    return this.field.textBefore + this.field.selectedText + this.field.textAfter;
  }

  /** Moves the focus to a new field. The keyboard hears of it when the notification is delivered. */
  focusField(traits: Partial<FieldTraits> = {}, text: Partial<FieldText> = {}): void {
    this.sessionId += 1;
    this.editNumber = 0;
    this.field = { ...EMPTY_TEXT, ...text };
    const snapshot = this.readSnapshot();
    this.enqueue(() => this.listener?.startField({ ...DEFAULT_FIELD_TRAITS, ...traits }, snapshot));
  }

  /** Changes the text or the selection as the host app or the user's finger does. */
  changeText(text: Partial<FieldText>): void {
    this.field = { ...EMPTY_TEXT, ...text };
    this.enqueueSnapshot();
  }

  applyEdit(edit: TextEdit): void {
    if (edit.sessionId !== this.sessionId) return;
    this.edits.push(edit);
    if (edit.type === 'performAction') this.performedActions.push(edit.action);
    this.field = applyEdit(this.field, edit);
    this.editNumber = edit.editNumber;
    this.enqueueSnapshot();
  }

  flushSnapshots(): void {
    this.deliverNotifications(0);
  }

  private readSnapshot(): FieldSnapshot {
    const text = this.faults.readText ? this.faults.readText(this.field) : this.field;
    return { sessionId: this.sessionId, editNumber: this.editNumber, text };
  }

  private enqueueSnapshot(): void {
    const snapshot = this.readSnapshot();
    this.enqueue(() => this.listener?.reconcile(snapshot));
  }

  private enqueue(notify: () => void): void {
    this.queuedNotifications.push(notify);
    this.deliverNotifications(this.faults.echoDelay ?? 0);
  }

  private deliverNotifications(remainingCount: number): void {
    while (this.queuedNotifications.length > remainingCount) this.queuedNotifications.shift()?.();
  }
}

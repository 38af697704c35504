import { applyEdit, type EnterAction, type FieldText, type TextEdit } from '@keyloom/engine/session';

import type { KeyboardStore } from '../runtime/keyboard-state';
import { SessionDriver } from '../runtime/session-driver';

export type QueryListener = { onChange(text: FieldText): void; onSubmit(): void };

/** A text field that lives inside the keyboard. Its own session is incognito, so nothing typed here is learned. */
export class QueryEditor {
  readonly driver: SessionDriver;
  private listener: QueryListener | undefined;
  private sessionId = 0;
  private text: FieldText = { textBefore: '', selectedText: '', textAfter: '' };

  constructor(
    store: KeyboardStore,
    private readonly enterAction: Exclude<EnterAction, 'newline'>,
    initialQuery: string,
  ) {
    this.driver = new SessionDriver(store, {
      host: { applyEdit: (edit) => this.applyEdit(edit) },
      isQuery: true,
    });
    this.setQuery(initialQuery);
  }

  setListener(listener: QueryListener): void {
    this.listener = listener;
  }

  getText(): FieldText {
    return this.text;
  }

  setQuery(query: string): void {
    this.sessionId += 1;
    this.setText({ textBefore: query, selectedText: '', textAfter: '' });
    this.driver.startField(
      {
        fieldType: 'text',
        enterAction: this.enterAction,
        capitalization: 'none',
        allowsAutocorrect: false,
        isIncognito: true,
      },
      { sessionId: this.sessionId, editNumber: 0, text: this.text },
    );
  }

  private applyEdit(edit: TextEdit): void {
    if (edit.type === 'performAction') this.listener?.onSubmit();
    else this.setText(applyEdit(this.text, edit));
  }

  private setText(text: FieldText): void {
    this.text = text;
    this.listener?.onChange(text);
  }
}

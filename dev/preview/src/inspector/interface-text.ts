import type { ResourceLanguage } from 'i18next';

// The lookbehind excludes the parts of an email address or a URL.
export const WORD_PATTERN = /(?<![\p{L}\p{M}@./])[\p{L}\p{M}]+/gu;

const DIRECTION_MARK_PATTERN = /[\u2066-\u2069]/g;
const UNFILLED_VALUE_PATTERN = /\{\{|\$t\(|\bundefined\b|\bNaN\b|\[object Object\]/;
const KEY_PATTERN = /^(?:\w+:)?(\w+)(?:\.[\w-]+)+$/;
const NUMBER_PATTERN = /\{\{(count|\w+, number)\}\}|\p{Nd}+([.,\s]\p{Nd}+)*/gu;

/** Gives a message and the text that it renders the same form, whatever numbers it shows. */
function normalizeText(text: string): string {
  return text.replace(DIRECTION_MARK_PATTERN, '').replace(NUMBER_PATTERN, '0');
}

function listMessages(resource: unknown): string[] {
  return typeof resource === 'string' ? [resource] : Object.values(resource as object).flatMap(listMessages);
}

/** Tells the interface's own text from what users wrote, which may be truncated or broken anywhere. */
export class InterfaceText {
  private readonly messages: Set<string>;
  private readonly words: Set<string>;
  private readonly topLevelKeys: Set<string>;

  constructor(namespaces: ResourceLanguage) {
    const messages = listMessages(namespaces);
    this.messages = new Set(messages.map(normalizeText));
    this.words = new Set(messages.join(' ').match(WORD_PATTERN));
    this.topLevelKeys = new Set(Object.values(namespaces).flatMap((namespace) => Object.keys(namespace)));
  }

  hasMessage(text: string): boolean {
    return this.messages.has(normalizeText(text));
  }

  hasWord(word: string): boolean {
    return this.words.has(word);
  }

  /** Whether `text` is a translation key, or contains a placeholder or value that was not filled in. */
  isUnresolved(text: string): boolean {
    const topLevelKey = KEY_PATTERN.exec(text.replace(DIRECTION_MARK_PATTERN, ''))?.[1] ?? '';
    return this.topLevelKeys.has(topLevelKey) || UNFILLED_VALUE_PATTERN.test(text);
  }
}

import './demo-chat.css';

import { type KeyboardEvent, type ReactElement, useEffect, useRef, useState } from 'react';

import type { RichContent } from '@/services/text-input-host';

import { CONTENT_EVENT_NAME } from '../system/dom-field';

const FIELDS = {
  Message: { enterKeyHint: 'send' },
  Note: {},
  Password: { type: 'password', autoCapitalize: 'none' },
  URL: { inputMode: 'url', enterKeyHint: 'go', autoCapitalize: 'none' },
  Email: { inputMode: 'email', enterKeyHint: 'next', autoCapitalize: 'none' },
  Number: { inputMode: 'decimal' },
  Phone: { inputMode: 'tel' },
  Date: { 'data-field-type': 'date' },
  Incognito: { enterKeyHint: 'search', 'data-incognito': true },
} as const;

type FieldName = keyof typeof FIELDS;

type DemoChatProps = { acceptsImages: boolean; onClose: () => void };

/** Another app on the phone, with one field of each kind. */
export function DemoChat({ acceptsImages, onClose }: DemoChatProps): ReactElement {
  const [fieldName, setFieldName] = useState<FieldName>('Message');
  const [messages, setMessages] = useState<(string | RichContent)[]>([]);
  const chatRef = useRef<HTMLDivElement>(null);
  const Field = fieldName === 'Note' ? 'textarea' : 'input';

  useEffect(() => {
    const chat = chatRef.current;
    const addContent = (event: Event): void =>
      setMessages((sent) => [...sent, (event as CustomEvent<RichContent>).detail]);
    chat?.addEventListener(CONTENT_EVENT_NAME, addContent);
    return () => chat?.removeEventListener(CONTENT_EVENT_NAME, addContent);
  }, []);

  function sendOnEnter({ key, currentTarget }: KeyboardEvent<HTMLInputElement & HTMLTextAreaElement>): void {
    const text = currentTarget.value;
    if (key !== 'Enter' || fieldName !== 'Message' || text === '') return;
    setMessages((sent) => [...sent, text]);
    currentTarget.value = '';
  }

  return (
    <div className="chat" dir="ltr" ref={chatRef}>
      <header>
        <button onClick={onClose}>‹ Keyloom</button>
        <select
          aria-label="Field type"
          value={fieldName}
          onChange={(event) => setFieldName(event.target.value as FieldName)}
        >
          {Object.keys(FIELDS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </header>
      <div className="messages" data-testid="chat-messages">
        <p className="received">Dinner tonight?</p>
        {messages.map((message, index) =>
          typeof message === 'string' ? (
            <p key={index}>{message}</p>
          ) : (
            <img key={index} src={message.uri} alt={message.description} />
          ),
        )}
      </div>
      <Field
        key={`${fieldName}-${acceptsImages}`}
        {...FIELDS[fieldName]}
        aria-label={fieldName}
        placeholder={fieldName}
        dir="auto"
        spellCheck={false}
        data-testid="chat-field"
        data-accepts-images={acceptsImages && fieldName === 'Message'}
        onKeyDown={sendOnEnter}
      />
    </div>
  );
}

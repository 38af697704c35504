.chat {
  background: light-dark(#eef4ff, #0f1317);
  color: light-dark(#18233d, #f5efe7);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  flex-direction: column;
  font:
    16px PlusJakartaSans-500,
    system-ui,
    sans-serif;
  gap: 8px;
  min-height: 0;
  padding: 8px 12px 12px;
}

.chat header {
  display: flex;
  justify-content: space-between;
}

.chat :is(button, select) {
  background: light-dark(#eef4ff, #0f1317);
  border: 0;
  color: inherit;
  font: inherit;
  min-height: 40px;
}

.chat .messages {
  align-items: end;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  overflow: auto;
}

.chat p {
  background: #3a56e8;
  border-radius: 20px;
  color: #fff;
  margin: 0;
  padding: 10px 16px;
  white-space: pre-wrap;
}

.chat p.received {
  align-self: start;
  background: light-dark(#fff, #171e25);
  color: inherit;
}

.chat img {
  border-radius: 16px;
  width: 140px;
}

.chat :is(input, textarea) {
  background: light-dark(#fff, #171e25);
  border: 1px solid light-dark(#dde6fb, #29323b);
  border-radius: 22px;
  color: inherit;
  font: inherit;
  padding: 11px 16px;
  resize: none;
}

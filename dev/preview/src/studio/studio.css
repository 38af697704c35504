.studio {
  align-items: start;
  background: #cfd8ec;
  color: #18233d;
  display: flex;
  flex: 1;
  font:
    14px system-ui,
    sans-serif;
  gap: 32px;
  justify-content: center;
  overflow: auto;
  padding: 24px;
}

.studio iframe {
  border: 10px solid #151b3b;
  border-radius: 32px;
  flex: none;
}

.studio section {
  background: #fff;
  border-radius: 24px;
  display: grid;
  flex: none;
  gap: 12px;
  padding: 24px;
  width: 260px;
}

.studio :is(h1, h2) {
  font-size: 17px;
  margin: 0;
}

.studio label {
  align-items: center;
  display: flex;
  justify-content: space-between;
}

.studio :is(button, select) {
  background: #eef4ff;
  border: 0;
  border-radius: 10px;
  color: inherit;
  font: inherit;
  padding: 8px;
}

.studio code {
  font-size: 12px;
  overflow-wrap: anywhere;
}

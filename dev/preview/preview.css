html {
  color-scheme: light dark;
  background: light-dark(#d4d4d8, #27272a);
}

/* A phone's width on any window. The transform keeps sheets inside it too. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

.preview-tab {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 1px 12px 3px;
  border-radius: 0 0 8px 8px;
  background: #52525b;
  color: white;
  font: 600 10px system-ui;
  cursor: pointer;
}

.preview-panel {
  width: min(360px, 92vw);
  max-height: 86vh;
  margin: auto;
  padding: 4px 16px 16px;
  border-radius: 16px;
  font: 14px system-ui;
}

.preview-panel::backdrop {
  background: rgb(0 0 0 / 50%);
}

.preview-panel :is(h2, p) {
  margin: 14px 0 6px;
}

.preview-panel h2 {
  font-weight: 700;
}

.preview-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
  white-space: nowrap;
}

.preview-panel select {
  background: Canvas;
}

.preview-panel button,
.preview-panel ::file-selector-button {
  margin: 4px 8px 0 0;
  padding: 8px 12px;
  border-radius: 8px;
  background: rgb(128 128 128 / 18%);
  cursor: pointer;
}

.preview-panel button {
  display: block;
  width: 100%;
  text-align: left;
  overflow-wrap: anywhere;
}

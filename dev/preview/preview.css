@import '../../web/page.css';

/* A row of the page, below the app, so that it covers nothing. */
#switch-panel {
  display: flex;
  flex: none;
  gap: 10px;
  align-items: center;
  height: 28px;
  padding: 0 8px;
  overflow-x: auto;
  scrollbar-width: none;
  background: #111827;
  color: #d1d5db;
  font:
    12px system-ui,
    sans-serif;
  white-space: nowrap;
}

#switch-panel label {
  display: flex;
  gap: 2px;
  align-items: center;
}

#switch-panel select {
  border: 0;
  background: inherit;
  color: inherit;
  font: inherit;
}

:root {
  color-scheme: dark;
  background: #070405;
}

/* Phones draw no permanent scroll bars. */
* {
  scrollbar-width: none;
}

.preview-panel,
.system-dialog {
  box-sizing: border-box;
  padding: 16px;
  border: 1px solid #4a4440;
  border-radius: 12px;
  background: #211d1b;
  color: #e5d9cc;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.preview-panel {
  position: fixed;
  top: 24px;
  right: calc(50% + 264px);
  display: none;
  gap: 12px;
  width: 200px;
}

.preview-panel h1,
.system-dialog h1 {
  margin: 0;
  font-size: 15px;
}
.preview-panel label {
  display: grid;
  gap: 4px;
}
.preview-panel a,
.system-dialog a {
  color: #f6c76a;
  overflow-wrap: anywhere;
}
.preview-panel select,
.system-dialog button {
  padding: 8px 12px;
  font: inherit;
}

.system-dialog[open] {
  display: grid;
  gap: 12px;
  width: min(340px, 90vw);
}
.system-dialog::backdrop {
  background: #000a;
}
.system-dialog img {
  width: 100%;
  border-radius: 8px;
}

/* Keeps the markers' z-index from rising above the app's controls. */
.preview-map.maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.preview-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: #070405;
  color: #a99482;
  font-size: 10px;
}

@media (min-width: 960px) {
  .preview-panel {
    display: grid;
  }
  #root::after {
    content: '';
    position: fixed;
    inset: 0;
    width: 480px;
    margin: auto;
    border-inline: 1px solid #30201b;
    pointer-events: none;
  }
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background: #fff7e8 !important;
}

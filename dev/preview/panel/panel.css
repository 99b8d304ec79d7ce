body {
  margin: 0;
  background: #dde0e7;
  color: #15171c;
  font:
    14px/20px system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 0;
  border-radius: 24px;
  background: white;
}

aside {
  width: 440px;
}

h1 {
  margin: 0 0 12px;
  font-size: 18px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 4px 0 0;
  border: 0;
}

legend {
  padding: 0;
  font-weight: 600;
}

button {
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active,
button[aria-pressed='true'] {
  background: #15171c;
  color: white;
}

pre {
  margin: 0;
  font-size: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

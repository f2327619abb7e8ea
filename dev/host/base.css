/* The app's colours and type, and the controls that the page shares. */

@font-face {
  font-family: AtkinsonHyperlegible-Regular;
  src: url('@forefeel/mobile/src/assets/fonts/AtkinsonHyperlegible-Regular.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegible-Bold;
  src: url('@forefeel/mobile/src/assets/fonts/AtkinsonHyperlegible-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#f2f4f8, #0b0e14);
  --card: light-dark(#ffffff, #1a1f2a);
  --text: light-dark(#0b0e14, #ffffff);
  --quiet: light-dark(#434b5a, #c3cad7);
  --line: light-dark(#d3d8e2, #39414f);
  --accent: light-dark(#0a3fb5, #a8cbff);
  --primary: light-dark(#0a3fb5, #1546be);
  --tint: light-dark(#e6edfb, #273246);
  --warning: #ffd257;
  --danger: light-dark(#a30f1c, #ff8f98);
  --ink: #0b0e14;
  --bold: AtkinsonHyperlegible-Bold, sans-serif;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.35 AtkinsonHyperlegible-Regular,
    sans-serif;
  font-synthesis: none;
}

:where(h1, h2, h3, p, dl, dd, ol, figure) {
  margin: 0;
  padding: 0;
}

:where(h1, h2, h3, b) {
  font-family: var(--bold);
}

:is(.button, .switch input, .captions):focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.button {
  min-height: 2.75rem;
  padding: 0.25rem 0.75rem;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
  font: 1rem/1.15 var(--bold);
  cursor: pointer;
}

.button.main,
.button[aria-pressed='true'] {
  background: var(--primary);
  color: white;
}

.button:enabled:hover {
  border-color: var(--accent);
}

.button:enabled:active {
  filter: brightness(0.88);
}

.button:disabled,
.switch:has(:disabled) {
  opacity: 0.5;
  cursor: not-allowed;
}

.switch {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  min-height: 2.75rem;
  cursor: pointer;
}

.switch input {
  --knob: var(--quiet);
  flex: none;
  width: 2.5rem;
  height: 1.5rem;
  margin: 0;
  border: 2px solid var(--quiet);
  border-radius: 1rem;
  background: radial-gradient(closest-side, var(--knob) 68%, transparent 76%)
    left / 1.25rem no-repeat;
  appearance: none;
  cursor: inherit;
}

.switch input:checked {
  --knob: var(--card);
  border-color: var(--accent);
  background-color: var(--accent);
  background-position: right;
}

@media (forced-colors: active) {
  .switch input {
    appearance: auto;
  }
}

/* Older phones lack gaps in flex rows, so spacing uses margins and grids. */
:root {
  --ground: #f2f2f7;
  --surface: #f6f0ed;
  --raised: #fff;
  --control: #e9e2da;
  --line: #ddd5cf;
  --edge: #8f837a;
  --text: #4d4239;
  --muted: #6f635a;
  --accent: #ff7b50;
  --on-accent: #2b1a12;
  --accent-text: #b4441c;
  --warm: #ffe7dc;
  --on-warm: #5a2410;
  --error: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121212;
    --surface: #222022;
    --raised: #2b282b;
    --control: #332e2e;
    --line: #3b373b;
    --edge: #77716d;
    --text: #fff;
    --muted: #a8a29e;
    --accent: #ffa726;
    --accent-text: #ffa726;
    --warm: #3a2712;
    --on-warm: #ffe2b8;
    --error: #ff6e6b;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

html,
body {
  height: 100%;
}

body {
  position: relative;
  display: flex;
  flex-direction: column;
  max-width: 34rem;
  margin: auto;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    -apple-system,
    Roboto,
    sans-serif;
  overflow-wrap: break-word;
  /* Japanese lines then break between phrases. */
  word-break: auto-phrase;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

main {
  flex: 1 0 auto;
  padding: 14px;
}

h1 {
  margin-bottom: 14px;
  font-size: 1.75rem;
  line-height: 1.2;
}

a,
button,
input,
textarea {
  border: 0;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

button,
summary {
  cursor: pointer;
}

a:active,
button:active,
summary:active,
[aria-busy='true'] .primary {
  opacity: 0.65;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 1px;
}

input:focus,
textarea:focus {
  outline-offset: -1px;
}

h1:focus {
  outline: 0;
}

svg {
  flex: none;
  width: 1.375em;
  height: 1.375em;
  fill: currentColor;
}

small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
}

input,
textarea {
  width: 100%;
  padding: 12px 18px;
  border: 1px solid var(--edge);
  border-radius: 24px;
  background: var(--surface);
}

::placeholder {
  color: var(--muted);
  opacity: 1;
}

/* Stacked accents must not spill over the rest of the page. */
.typed {
  overflow: hidden;
  white-space: pre-wrap;
}

.muted,
.hint {
  color: var(--muted);
}

.hint {
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

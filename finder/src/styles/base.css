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
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

main {
  flex: 1 0 auto;
  padding: 36px 14px 14px;
}

h1 {
  margin-bottom: 14px;
  font-size: 1.875rem;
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

.primary,
.round,
.disc,
.chip,
summary {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  border-radius: 28px;
}

.primary {
  width: 100%;
  min-height: 54px;
  padding: 8px 18px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.0625rem;
  font-weight: 600;
}

.primary svg,
.plea svg,
summary svg {
  margin-inline-end: 8px;
}

.round {
  flex: none;
  width: 48px;
  min-height: 48px;
  padding: 0;
}

.round svg {
  margin: 0;
  font-size: 18px;
}

a.round,
.chip,
.disc {
  border: 1px solid var(--line);
  background: var(--control);
  color: var(--text);
}

.chip {
  margin: 3px;
  padding: 4px 14px;
  font-size: 0.9375rem;
}

[aria-current='true'] {
  background: var(--text);
  color: var(--ground);
}

[dir='rtl'] .round svg,
[dir='rtl'] span + svg {
  transform: scaleX(-1);
}

summary {
  text-decoration: underline;
}

summary::-webkit-details-marker {
  display: none;
}

footer {
  position: relative;
  padding: 14px 14px 8px;
}

/* The switch ends the page, so its list opens upward, where it is seen without scrolling. */
[open] > nav {
  position: absolute;
  right: 14px;
  bottom: 50px;
  left: 14px;
  padding: 10px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--raised);
  box-shadow: 0 4px 24px #0003;
}

#problem:not(:empty) {
  padding: 8px 14px;
  color: var(--error);
  font-weight: 600;
  text-align: center;
}

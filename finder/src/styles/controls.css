.primary,
.round,
.disc,
.chip,
.link,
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
  padding: 8px 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.0625rem;
  font-weight: 600;
}

.primary svg,
.plea svg,
.mark svg,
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
.quiet {
  border: 1px solid var(--line);
  background: var(--control);
  color: var(--text);
}

.quiet {
  min-height: 48px;
  margin-top: 8px;
  font-size: 1rem;
}

.chip {
  margin: 3px;
  padding: 4px 14px;
  font-size: 0.9375rem;
}

[aria-current='true'],
:checked + .chip {
  background: var(--text);
  color: var(--ground);
}

[dir='rtl'] .round svg,
[dir='rtl'] span + svg {
  transform: scaleX(-1);
}

.link,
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

#problem,
.failure {
  color: var(--error);
  font-weight: 600;
}

[aria-invalid='true'] {
  border-color: var(--error);
}

#problem:not(:empty) {
  padding: 8px 14px;
  text-align: center;
}

#chat {
  flex: 1 1 0;
}

#chat > * {
  flex: none;
}

#connection:not(:empty) {
  padding: 6px 14px;
  background: var(--warm);
  color: var(--on-warm);
  font-size: 0.875rem;
  text-align: center;
}

/* A reversed column starts at its end and stays there, with or without the script. */
#chat > #scroller {
  display: flex;
  flex: 1 1 0;
  flex-direction: column-reverse;
  min-height: 6rem;
  overflow-y: auto;
  overflow-anchor: none;
  outline-offset: -2px;
}

#scroller > div {
  display: flex;
  flex-direction: column;
  flex: 1 0 auto;
  padding: 4px 14px 8px;
}

#leaving {
  margin-top: 10px;
  padding: 16px 16px 6px;
}

#leaving h2,
#leaving > div {
  margin-bottom: 8px;
  font-size: 0.9375rem;
}

#leaving b {
  display: inline-block;
  max-width: 100%;
}

#leaving input,
#link {
  font-size: 1rem;
}

#log > div {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  margin-top: 10px;
}

#log .typed {
  max-width: 85%;
  margin-bottom: 3px;
  padding: 9px 14px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--raised);
}

#log > .from-finder {
  align-items: flex-end;
  text-align: end;
}

#log .from-finder .typed {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  text-align: start;
}

#log .from-finder .card {
  width: 85%;
  padding: 12px 16px;
  border-color: var(--line);
  background: var(--surface);
  color: var(--text);
  white-space: normal;
}

.card svg {
  margin-inline-end: 4px;
  vertical-align: top;
}

.card b {
  display: block;
  margin-top: 4px;
  font-size: 1.125rem;
}

.card span {
  display: inline-block;
  min-width: 50%;
  padding-top: 8px;
  padding-inline-end: 8px;
  vertical-align: top;
}

#log .unsent .typed {
  background: var(--warm);
  color: var(--on-warm);
}

#marker {
  position: relative;
}

#unseen {
  position: absolute;
  bottom: 8px;
  left: 10%;
  width: 80%;
  min-height: 44px;
  background: var(--text);
  color: var(--ground);
  box-shadow: 0 4px 24px #0003;
  font-size: 0.9375rem;
}

#ending:not(:empty) {
  margin: 8px 14px 14px;
  padding: 14px 18px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
  font-weight: 600;
  text-align: center;
}

#ending form {
  margin-top: 12px;
}

.shortcuts {
  display: flex;
  padding: 2px 11px;
  overflow-x: auto;
}

.shortcuts .chip {
  flex: none;
}

#refresh {
  border-color: var(--accent-text);
  font-weight: 600;
}

#entry {
  display: flex;
  align-items: flex-end;
  padding: 6px 14px 14px;
}

#draft {
  max-height: 8em;
  resize: none;
}

#entry button {
  margin-inline-start: 8px;
}

/* An empty field has no direction of its own, and its placeholder is in the page's. */
[dir='rtl'] #draft:placeholder-shown {
  direction: rtl;
}

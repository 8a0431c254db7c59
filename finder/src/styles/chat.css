#chat {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  padding: 0;
}

#chat > * {
  flex: none;
}

#chat ~ footer {
  display: none;
}

header {
  display: flex;
  align-items: center;
  padding: 14px 14px 8px;
}

header h1 {
  margin: 0 10px;
  overflow: hidden;
  font-size: 1.3125rem;
  line-height: 1.4;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Cut a long name at its own end, whichever way it is written. */
header bdi {
  display: block;
  overflow: inherit;
  text-overflow: inherit;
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
  outline-offset: -2px;
}

#scroller > div {
  flex: 1 0 auto;
  padding: 4px 14px 8px;
}

/* Earlier messages come in below this, and the reader's place is with the later ones. */
#scroller .hint {
  overflow-anchor: none;
}

#private[open] p {
  margin: 6px 0 12px;
}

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

#log .unsent .typed {
  background: var(--warm);
  color: var(--on-warm);
}

.failure {
  color: var(--error);
  font-weight: 600;
}

.begun #guidance:not(:empty),
#ending:not(:empty) {
  padding: 14px 18px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
}

#guidance:not(:empty) {
  margin-top: 16px;
  font-size: 0.9375rem;
  text-align: center;
}

.blank #guidance:not(:empty) {
  font-size: 1.125rem;
  font-weight: 600;
}

#ending:not(:empty) {
  margin: 8px 14px 14px;
  font-weight: 600;
}

#ending form {
  margin-top: 12px;
}

#shortcuts {
  display: flex;
  padding: 2px 11px;
  overflow-x: auto;
}

#shortcuts .chip {
  flex: none;
}

/* Before the first message there is room to show every quick reply at once. */
@media (min-height: 32em) {
  .blank #shortcuts {
    flex-wrap: wrap;
  }

  .blank #shortcuts .chip {
    max-width: 96%;
  }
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

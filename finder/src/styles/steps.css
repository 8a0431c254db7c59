/* What every step of a chat has, and the question "Where is it now?" with its forms. */
.step,
#whereabouts {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  padding: 0;
}

header {
  display: flex;
  align-items: center;
  padding: 14px 14px 8px;
  padding-inline-end: 62px;
}

header h1 {
  margin: 0 10px;
  font-size: 1.25rem;
}

/* Cut a long name at its own end, whichever way it is written. */
#chat h1 bdi {
  display: block;
  overflow: hidden;
  line-height: 1.4;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* The page's one language switch becomes a round button in the top bar. */
.step ~ footer {
  position: absolute;
  top: 0;
  width: 100%;
  height: 0;
  padding-bottom: 0;
  text-align: end;
  pointer-events: none;
}

.step ~ footer p,
.step ~ footer span {
  display: none;
}

.step ~ footer summary {
  width: 48px;
  height: 48px;
  border: 1px solid var(--line);
  background: var(--control);
  color: var(--text);
  pointer-events: auto;
}

.step ~ footer svg {
  margin: 0;
  font-size: 16px;
}

.step ~ footer nav {
  top: 68px;
  bottom: auto;
  text-align: center;
  pointer-events: auto;
}

#question {
  margin: auto 0 14px;
}

#where #question,
#whereabouts {
  padding: 4px 14px 14px;
}

#question h2 {
  margin-bottom: 12px;
  font-size: 1.25rem;
}

fieldset {
  margin: 0 -3px 10px;
  border: 0;
}

legend,
fieldset small {
  padding: 0 3px 3px;
  font-weight: 600;
}

fieldset label {
  position: relative;
  display: inline-flex;
}

/* The radio button lies unseen over its chip, so that a tap and a screen reader both find it. */
fieldset input {
  position: absolute;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

fieldset :focus-visible + .chip,
.field:focus-within {
  outline: 2px solid var(--accent-text);
}

.field {
  padding: 10px 16px 4px;
}

.field:focus-within {
  border-color: transparent;
  border-radius: 16px;
}

.field input {
  height: 44px;
  margin-top: -8px;
  padding: 0;
  border: 0;
  border-radius: 0;
  outline: 0;
  background: none;
  unicode-bidi: plaintext;
}

.note {
  margin-bottom: auto;
  padding: 10px 0 14px;
}

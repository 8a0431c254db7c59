h1.long {
  font-size: 1.375rem;
}

/* The longest texts must not push the button off a small screen. */
#open {
  position: sticky;
  bottom: 12px;
}

#tag .hint {
  margin: 10px 0 22px;
}

.plea,
.waiting {
  margin-bottom: 16px;
  padding: 18px;
  border-radius: 16px;
}

.plea {
  background: var(--warm);
  color: var(--on-warm);
}

.plea h2 {
  display: flex;
  align-items: center;
  font-size: 1.0625rem;
}

.plea p {
  margin-top: 8px;
}

.waiting,
.rows li > * {
  display: flex;
  align-items: center;
}

.waiting {
  padding: 12px 18px;
  border: 2px solid var(--accent);
  background: var(--raised);
}

.count {
  flex: none;
  min-width: 2em;
  border-radius: 1em;
  background: var(--accent);
  color: var(--on-accent);
  line-height: 2;
  text-align: center;
}

.waiting span,
.rows span {
  flex: 1;
  margin: 0 12px;
}

.rows {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
  list-style: none;
}

.rows li + li {
  border-top: 1px solid var(--line);
}

.rows li > * {
  min-height: 52px;
  padding: 10px 16px;
  border-radius: 16px;
}

/* A number moves to the next line whole. */
.rows bdi {
  display: inline-block;
  max-width: 100%;
  vertical-align: top;
}

#notice {
  padding-top: 14vh;
  text-align: center;
}

#notice h1 {
  margin: 18px 0 12px;
  font-size: 1.375rem;
  text-wrap: balance;
}

#notice > .primary,
#notice > form,
#notice form > .primary {
  margin-top: 18px;
}

.disc {
  width: 80px;
  height: 80px;
  border-radius: 50%;
  font-size: 28px;
}

label {
  display: block;
  margin-bottom: 6px;
  font-weight: 600;
}

#code {
  border-radius: 16px;
  font-size: 1.5rem;
  letter-spacing: 0.15em;
  text-align: center;
  text-transform: uppercase;
}

#code[aria-invalid='true'] {
  border-color: var(--error);
}

.mark {
  display: flex;
  align-items: center;
  justify-content: center;
  color: var(--accent-text);
  font-weight: 600;
}

#tag {
  flex: none;
}

.hero {
  margin-top: 14px;
  padding: 18px 14px;
  border-radius: 16px;
  background: var(--raised);
  text-align: center;
}

.hero + .rows {
  margin-top: 14px;
}

aside {
  display: none;
}

#tag ~ aside {
  display: block;
  flex: 1 0 auto;
  padding: 0 14px;
  counter-reset: step;
}

aside p::before {
  flex: none;
  width: 1.5em;
  margin-inline-end: 12px;
  border: 2px solid;
  border-radius: 50%;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.5;
  text-align: center;
  content: counter(step);
  counter-increment: step;
}

h1.long {
  font-size: 1.375rem;
}

/* The longest texts must not push the button off a small screen. */
#open {
  position: sticky;
  bottom: 12px;
}

#tag .hint {
  margin-top: 10px;
}

.plea,
.waiting {
  margin-bottom: 16px;
  padding: 14px;
  border-radius: 16px;
  text-align: start;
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
  border: 2px solid var(--accent);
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
ul span {
  flex: 1;
  margin: 0 12px;
}

.rows {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
  list-style: none;
}

.rows li + li,
.field + .field {
  border-top: 1px solid var(--line);
}

.rows li > * {
  min-height: 52px;
  padding: 10px 16px;
  border-radius: 16px;
}

/* A number moves to the next line whole. */
ul bdi {
  display: inline-block;
  max-width: 100%;
  vertical-align: top;
}

#notice {
  text-align: center;
}

#notice .disc {
  margin-top: 6vh;
}

#notice h1 {
  margin: 8px 0 12px;
  font-size: 1.375rem;
  text-wrap: balance;
}

#notice .primary,
#notice textarea,
#code-form,
.link {
  margin-top: 18px;
}

.disc {
  width: 64px;
  height: 64px;
  margin: 4px 0 8px;
  border-radius: 50%;
  background: var(--warm);
  color: var(--accent-text);
  font-size: 24px;
}

#notice label {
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

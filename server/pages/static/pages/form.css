label {
  display: block;
  margin-bottom: 8px;
  color: var(--text);
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 50px;
  padding: 0 16px;
  border-radius: 16px;
  font: inherit;
}

input {
  /* Two declarations, so that a browser without light-dark() still draws the border. */
  border: 1px solid;
  border-color: var(--text-muted);
  background: var(--background);
  color: var(--text);
}

input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

input:focus-visible {
  outline-offset: -1px;
}

.code-input {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}

.field-error {
  margin: 8px 0 0;
  color: var(--danger);
  font-size: 0.875rem;
}

button {
  margin-top: 16px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button:hover,
button:active {
  opacity: 0.88;
}

.danger-button {
  background: var(--danger);
}

.secondary-button {
  margin-top: 8px;
  background: var(--tint);
  color: var(--text);
}

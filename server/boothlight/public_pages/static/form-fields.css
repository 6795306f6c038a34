:root {
  --danger: #b3261e;
  --field-border: #8b8f99;
}

.field-stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.form-field label {
  display: block;
  margin-bottom: 6px;
  font-size: 14px;
  font-weight: 700;
}

.form-field input,
.form-field textarea {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  appearance: none;
}

.form-field textarea {
  resize: vertical;
}

.form-field :focus-visible {
  outline-width: 2px;
  outline-offset: 1px;
}

.form-field [aria-invalid] {
  border-color: var(--danger);
}

p.form-error {
  margin: 6px 0 0;
  color: var(--danger);
  font-size: 14px;
}

.button:disabled {
  cursor: not-allowed;
}

.notice-bar {
  padding: 10px 20px;
  background: var(--text);
  color: var(--background);
  font-size: 14px;
  text-align: center;
}

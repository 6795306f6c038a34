.password-page {
  max-width: 440px;
  margin: 3vh auto 0;
  text-align: center;
}

.password-page p,
.password-page small {
  color: var(--text-muted);
}

.password-page form {
  display: grid;
  gap: 6px;
  margin-top: 28px;
  padding: 10px 24px 24px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
  text-align: left;
}

.password-page label {
  margin-top: 12px;
  font-size: 14px;
  font-weight: 700;
}

.password-page input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--text-muted);
  border-radius: 12px;
  color: inherit;
  font: inherit;
}

.password-page input[readonly] {
  border-color: var(--border);
  background: var(--background);
}

.password-page [role='alert'] {
  color: #b3261e;
  font-size: 14px;
  font-weight: 700;
}

.password-page .button {
  margin-top: 18px;
}

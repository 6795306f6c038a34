h2 {
  margin: 48px 0 20px;
  font:
    500 28px 'Playfair Display',
    Georgia,
    serif;
  text-align: center;
}
.actions .button {
  flex: 0 1 240px;
}
.figures,
.hours {
  max-width: 760px;
  margin: 0 auto;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}
.figures {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 20px;
  padding: 24px;
  text-align: center;
}
.figures div {
  display: flex;
  flex-direction: column-reverse;
}
.figures dt {
  color: var(--text-muted);
  font-size: 14px;
}
.figures dd {
  margin: 0;
  font-size: 34px;
  font-weight: 700;
  line-height: 1.2;
}
.hours {
  width: 100%;
  padding: 12px;
  border-spacing: 10px;
  font-size: 14px;
  text-align: right;
  white-space: nowrap;
}
.hours th {
  color: var(--text-muted);
  font-weight: 400;
}
.hours td:first-of-type {
  width: 100%;
}
.hours td:last-of-type {
  font-weight: 700;
}
.hours svg {
  display: block;
  width: 100%;
  height: 22px;
  fill: var(--accent);
}
@media (min-width: 640px) {
  .figures {
    grid-template-columns: repeat(4, 1fr);
  }
}

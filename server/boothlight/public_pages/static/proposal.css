.proposal {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  align-items: start;
}

.document,
.panel {
  padding: clamp(20px, 5vw, 28px);
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.document {
  padding: clamp(20px, 5vw, 56px);
  box-shadow: var(--shadow);
}

.document h2 {
  margin-top: 36px;
}

.document small {
  display: block;
  color: var(--text-muted);
  font:
    400 14px/1.5 'Plus Jakarta Sans',
    sans-serif;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 40px;
  margin: 20px 0 0;
  padding: 16px 0;
  border-block: 1px solid var(--border);
}

.facts dt {
  color: var(--text-muted);
  font-size: 13px;
}

.facts dd {
  margin: 0;
  font-weight: 700;
}

.prose {
  margin: 0;
  white-space: pre-line;
}

.introduction {
  margin-top: 24px;
  line-height: 1.7;
}

.terms {
  color: var(--text-muted);
  font-size: 14px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 5px 0;
  font-weight: inherit;
  text-align: left;
  vertical-align: baseline;
}

td {
  padding-left: 16px;
  text-align: right;
  white-space: nowrap;
}

tbody tr {
  border-bottom: 1px solid var(--border);
  font-weight: 700;
}

tbody tr > *,
tfoot tr:first-child > * {
  padding-top: 14px;
}

tbody tr > * {
  padding-bottom: 14px;
}

.total,
.balance {
  font-weight: 700;
}

.total td {
  font-size: clamp(20px, 6vw, 28px);
}

.signature,
.panel h2 {
  font:
    500 26px/1.25 'Playfair Display',
    Georgia,
    serif;
}

.signature {
  margin: 32px 0 0;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}

.panel > * {
  margin: 0;
}

.panel > p,
.questions {
  color: var(--text-muted);
}

.panel .button {
  padding: 0 12px;
}

.fine-print {
  font-size: 13px;
}

summary {
  padding: 12px;
  list-style: none;
  text-align: center;
  text-decoration: underline;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

.status-icon {
  width: 52px;
  height: 52px;
  padding: 13px;
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--text-muted);
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.status-icon.is-success {
  color: #17794a;
}

.status-icon.is-warning {
  color: #9a6200;
}

.status-icon.is-danger {
  color: var(--danger);
}

.questions {
  margin: 32px 0 0;
  font-size: 14px;
  text-align: center;
}

@media screen and (min-width: 800px) {
  .proposal {
    grid-template-columns: minmax(0, 1fr) clamp(290px, 32vw, 340px);
    gap: clamp(20px, 2.4vw, 28px);
    margin-top: 12px;
  }
  .document {
    grid-area: 1 / 1;
  }
  .panel {
    position: sticky;
    top: 24px;
    grid-area: 1 / 2;
  }
}

@media print {
  body {
    min-height: 0;
    background: none;
    font-size: 13px;
  }
  .document,
  .panel {
    padding: 0;
    border: 0;
    box-shadow: none;
  }
  .notice-bar,
  .response,
  .status-icon,
  .button {
    display: none;
  }
  tfoot {
    display: table-row-group;
  }
  tr,
  .signature {
    break-inside: avoid;
  }
}

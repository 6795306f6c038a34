// Excel reads a file as UTF-8 only if it begins with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
// A spreadsheet would evaluate these as a formula, or convert them to a number or a date.
const NON_TEXT_PATTERN = /^[=+\-@\t\r＝＋－＠]|^[\d\s.,:/%e-]+$/i;

// A leading tab keeps the cell as text.
const formatCell = (value) => {
  const isConvertible = typeof value === 'string' && NON_TEXT_PATTERN.test(value);
  const text = value?.format ? value.format('YYYY-MM-DD HH:mm') : String(value ?? '');
  return `"${isConvertible ? '\t' : ''}${text.replaceAll('"', '""')}"`;
};

/**
 * A cell of `rows` is a string, a number, a moment or null. Where `decimalSeparator` is a comma,
 * Excel expects semicolons between cells.
 */
export const formatCsv = (rows, decimalSeparator) => {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(delimiter)}\r\n`).join('');
};

export const PRINTER_STATES = {
  ready: { label: 'Ready', tone: 'success' },
  paper_out: { label: 'Out of paper', tone: 'danger' },
  paper_jam: { label: 'Paper jam', tone: 'danger' },
  ink_out: { label: 'Out of ink', tone: 'danger' },
  cover_open: { label: 'Cover open', tone: 'danger' },
  printer_unavailable: { label: 'Printer unavailable', tone: 'warning' },
};

export const PRINT_STATUSES = {
  queued: { label: 'Waiting', tone: 'textSecondary' },
  printing: { label: 'Printing', tone: 'link' },
  done: { label: 'Printed', tone: 'success' },
  unconfirmed: { label: 'Unconfirmed', tone: 'warning' },
  failed: { label: 'Didn’t print', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'textMuted' },
};

export const ACTIVE_PRINT_STATUSES = ['queued', 'printing'];
export const SENT_PRINT_STATUSES = ['done', 'unconfirmed'];

export const LOW_PAPER_SHEET_COUNT = 20;

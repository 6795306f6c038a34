export const PROPOSAL_STATUSES = {
  draft: { label: 'Draft', tone: 'textSecondary' },
  sent: { label: 'Sent', tone: 'text' },
  viewed: { label: 'Viewed', tone: 'link' },
  accepted: { label: 'Accepted', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'textMuted' },
};

// The statuses in which the client can still accept or decline.
export const OPEN_STATUSES = ['sent', 'viewed'];
export const CLOSED_STATUSES = ['declined', 'expired'];

export const PAYMENT_METHODS = {
  cash: { label: 'Cash', icon: 'cash-outline' },
  transfer: { label: 'Transfer', icon: 'swap-horizontal-outline' },
  check: { label: 'Check', icon: 'reader-outline' },
  other: { label: 'Other', icon: 'wallet-outline' },
};

export const MAX_ITEM_COUNT = 100;
export const MAX_QUANTITY = 9999;

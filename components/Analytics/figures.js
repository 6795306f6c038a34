export const COUNT_LABELS = {
  captureCount: 'Captures',
  sessionCount: 'Sessions',
  printCount: 'Prints',
  shareCount: 'Shares',
  contactCount: 'Contacts',
};

export const formatNumber = (value) => value.toLocaleString('en-US');

export const formatPercentage = (count, total) =>
  `${total > 0 ? Math.round((100 * count) / total) : 0}%`;

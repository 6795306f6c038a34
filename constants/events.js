export const EVENT_STATUSES = {
  draft: { label: 'Draft', tone: 'textSecondary' },
  scheduled: { label: 'Scheduled', tone: 'link' },
  live: { label: 'Live', tone: 'success' },
  ended: { label: 'Ended', tone: 'textMuted' },
  archived: { label: 'Archived', tone: 'textMuted' },
};

export const UPCOMING_EVENTS_QUERY = {
  where: { status: ['live', 'scheduled', 'draft'] },
  orderBy: 'date',
};

export const SHARE_CHANNELS = {
  qr: { label: 'QR code', icon: 'qr-code-outline' },
  email: { label: 'Email', icon: 'mail-outline' },
  sms: { label: 'Text', icon: 'chatbubble-outline' },
  nearby: { label: 'Nearby', icon: 'radio-outline' },
};

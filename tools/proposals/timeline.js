/** Returns the steps of a sent proposal as `{label, time, tone}`. A future step has no `time`. */
export const buildTimeline = (proposal) => {
  const sent = { label: 'Sent', time: proposal.sentAt };
  const viewed = { label: 'Viewed', time: proposal.viewedAt };
  if (proposal.status === 'declined') {
    return [sent, viewed, { label: 'Declined', time: proposal.declinedAt, tone: 'danger' }];
  }
  if (proposal.status === 'expired') {
    const expired = { label: 'Expired', time: proposal.expiresAt, tone: 'textMuted' };
    return [sent, viewed, expired].filter(({ time }) => time);
  }
  const accepted = {
    label: proposal.acceptedName ? `Accepted by ${proposal.acceptedName}` : 'Accepted',
    time: proposal.acceptedAt,
  };
  const paid = proposal.paidAt ? [{ label: 'Deposit paid', time: proposal.paidAt }] : [];
  return [sent, viewed, accepted, ...paid, { label: 'Event scheduled', time: proposal.bookedAt }];
};

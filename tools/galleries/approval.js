// A capture has no `approved` field until it has synced. Until then the event's setting applies.

export const isApproved = (capture, event) => capture.approved ?? event.autoApprove;

/** Returns the `where` of a query for the event's captures whose approval equals `approved`. */
export const buildApprovalFilter = (event, approved) => ({
  eventId: event.id,
  approved: approved === event.autoApprove ? { not: !approved } : approved,
});

/** Resolves to the number of captures that were skipped because a guest kept them private. */
export const setApproval = async (store, captures, approved) => {
  const publicCaptures = captures.filter(({ isPrivate }) => !isPrivate);
  for (const { id } of publicCaptures) {
    await store.updateRecord('capture', id, { approved });
  }
  return captures.length - publicCaptures.length;
};

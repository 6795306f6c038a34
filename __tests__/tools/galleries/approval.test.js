import { createTestDevice } from '../../../test/testDevice';
import { listRecords } from '../../../tools/database/records';
import { buildApprovalFilter } from '../../../tools/galleries/approval';

test.each([
  { autoApprove: true, approved: true, expectedIds: ['approved', 'unsynced'] },
  { autoApprove: true, approved: false, expectedIds: ['hidden'] },
  { autoApprove: false, approved: true, expectedIds: ['approved'] },
  { autoApprove: false, approved: false, expectedIds: ['hidden', 'unsynced'] },
])(
  'with autoApprove=$autoApprove, approved=$approved selects $expectedIds',
  async ({ autoApprove, approved, expectedIds }) => {
    const { database, store } = await createTestDevice().launchApp();
    const approvals = { approved: true, hidden: false, unsynced: undefined };
    for (const [id, value] of Object.entries(approvals)) {
      await store.createRecord('capture', { eventId: 'event', approved: value }, { id });
    }

    const where = buildApprovalFilter({ id: 'event', autoApprove }, approved);
    const captures = await listRecords(database, 'capture', { where, orderBy: 'id' });

    expect(captures.map(({ id }) => id)).toEqual(expectedIds);
  },
);

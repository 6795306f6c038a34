import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { OPEN_STATUSES, PROPOSAL_STATUSES } from '../../constants/proposals';
import { countRecords, listRecords } from '../database/records';

const RECENT_PROPOSAL_COUNT = 100;

/** Returns what a new proposal can reuse: the latest `terms`, and `items` at their latest price. */
export const loadProposalHistory = async (database, currency) => {
  const proposals = await listRecords(database, 'proposal', {
    where: { currency },
    limit: RECENT_PROPOSAL_COUNT,
  });
  return {
    terms: proposals.find(({ terms }) => terms)?.terms ?? null,
    items: uniqBy(
      proposals.flatMap(({ items }) => items),
      ({ kind, name }) => `${kind}:${name.toLowerCase()}`,
    ),
  };
};

/** Returns the names of the events on `date`, and of the clients who accepted it but have none. */
export const listBookingsOnDate = async (database, date) => {
  if (!date) {
    return [];
  }
  const events = await listRecords(database, 'event', {
    where: { status: ['scheduled', 'live'] },
  });
  const proposals = await listRecords(database, 'proposal', {
    where: { status: 'accepted', eventDate: date, bookedEventId: null },
  });
  return [
    ...events
      .filter((event) => event.date === date || (event.date < date && date <= event.lastDate))
      .map(({ name }) => name),
    ...proposals.map(({ clientName }) => clientName),
  ];
};

export const buildStatusQuery = (status) => ({
  where: status === 'draft' ? { sentAt: null } : { status },
});

/** Returns `counts` by status, and `openAmount`, the value in `currency` that awaits an answer. */
export const summarizeProposals = async (database, currency) => {
  const counts = {};
  for (const status of Object.keys(PROPOSAL_STATUSES)) {
    counts[status] = await countRecords(database, 'proposal', buildStatusQuery(status));
  }
  const openProposals = await listRecords(database, 'proposal', {
    where: { status: OPEN_STATUSES, currency },
  });
  return { counts, openAmount: sumBy(openProposals, 'totalCents') };
};

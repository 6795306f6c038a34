import { countRecords, listRecords } from '../database/records';

const MAX_EVENT_COUNT = 5;

/** Returns the next `events` (live, then under way, then by date, then drafts) and `eventCount`. */
export const loadEventOverview = async (database, today) => {
  const filters = [
    { status: 'live' },
    { status: 'scheduled', lastDate: { from: today } },
    { status: 'scheduled', date: { from: today } },
    { status: 'draft' },
  ];
  const [liveEvents, multiDayEvents, scheduledEvents, drafts] = await Promise.all(
    filters.map((where) =>
      listRecords(database, 'event', { where, orderBy: 'date', limit: MAX_EVENT_COUNT }),
    ),
  );
  const startedEvents = multiDayEvents.filter(({ date }) => date < today);
  return {
    events: [...liveEvents, ...startedEvents, ...scheduledEvents, ...drafts].slice(
      0,
      MAX_EVENT_COUNT,
    ),
    eventCount: await countRecords(database, 'event'),
  };
};

import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

const HOURS_PER_DAY = 24;

/** Returns the event's hours in order, starting after its longest pause, so they cross midnight. */
export const listActiveHours = (countsByHour) => {
  const hours = Object.keys(countsByHour).map(Number);
  const getPauseBefore = (index) =>
    (hours[index] - hours.at(index - 1) + HOURS_PER_DAY - 1) % HOURS_PER_DAY;
  const firstIndex = maxBy(range(hours.length), getPauseBefore);
  return hours.length === 0
    ? []
    : range(HOURS_PER_DAY - getPauseBefore(firstIndex)).map(
        (offset) => (hours[firstIndex] + offset) % HOURS_PER_DAY,
      );
};

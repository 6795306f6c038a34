import range from 'lodash/range';
import moment from 'moment-timezone';
import {
  describeOpeningHours,
  formatTimeOfDay,
  TIME_OF_DAY_FORMAT,
} from '../../../tools/booth/openingHours';
import { formatShortDate } from '../../../tools/dates';
import { joinDetails } from '../../../tools/formatting';
import Banner from '../../Common/Banner';
import DateRow from '../../Common/DateRow';
import ListCard from '../../Common/ListCard';
import SelectRow from '../../Common/SelectRow';
import SwitchRow from '../../Common/SwitchRow';
import { useFormValue } from '../../Common/useFormValue';

const INITIAL_HOURS = { opensAt: '10:00', closesAt: '22:00' };
const TIME_STEP_MINUTES = 30;

const listTimeOptions = () =>
  range(0, 24 * 60, TIME_STEP_MINUTES).map((minutes) => {
    const value = moment.utc(0).add(minutes, 'minutes').format(TIME_OF_DAY_FORMAT);
    return { value, label: formatTimeOfDay(value) };
  });

const TimeRow = ({ value, note, ...props }) => (
  <SelectRow
    subtitle={joinDetails(formatTimeOfDay(value), note)}
    listOptions={listTimeOptions}
    value={value}
    {...props}
  />
);

const DropOffFields = () => {
  const [dropOffLock, setDropOffLock] = useFormValue('dropOffLock');
  const [hours, setHours] = useFormValue('openingHours');
  const [lastDate, setLastDate] = useFormValue('lastDate');
  const [date] = useFormValue('date');

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="lock-closed-outline"
          title="Drop-off lock"
          subtitle="Keeps guests out of settings and other apps, and emails you if the booth needs help."
          value={dropOffLock}
          onChange={setDropOffLock}
        />
      </ListCard>
      <ListCard>
        <SwitchRow
          icon="time-outline"
          title="Opening hours"
          subtitle="Outside them, guests see a standby screen."
          value={Boolean(hours)}
          onChange={(hasHours) => setHours(hasHours ? INITIAL_HOURS : null)}
        />
        {hours && (
          <TimeRow
            icon="sunny-outline"
            title="Opens"
            value={hours.opensAt}
            onChange={(opensAt) => setHours({ ...hours, opensAt })}
          />
        )}
        {hours && (
          <TimeRow
            icon="moon-outline"
            title="Closes"
            note={hours.closesAt <= hours.opensAt && 'the next day'}
            value={hours.closesAt}
            onChange={(closesAt) => setHours({ ...hours, closesAt })}
          />
        )}
        <DateRow
          title="Last day"
          emptyText="For a drop-off of several days"
          isOptional
          value={lastDate}
          onChange={setLastDate}
        />
      </ListCard>
      {Boolean(lastDate && date) && lastDate < date && (
        <Banner message="The last day is before the event’s date, so the event lasts one day." />
      )}
    </>
  );
};

export default {
  title: 'Drop-off',
  icon: 'lock-closed-outline',
  useSummary: ({ dropOffLock, openingHours, lastDate }) =>
    joinDetails(
      dropOffLock ? 'Locked' : 'Not locked',
      openingHours && describeOpeningHours(openingHours),
      lastDate && `until ${formatShortDate(lastDate)}`,
    ),
  Fields: DropOffFields,
};

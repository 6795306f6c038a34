import { useState } from 'react';
import { useAccount } from '../../tools/contexts/AccountContext';
import { formatShortDate, getToday } from '../../tools/dates';
import Button from './Button';
import Calendar from './Calendar';
import ListRow from './ListRow';
import Sheet from './Sheet';

/** Chooses a calendar date, "YYYY-MM-DD". It never passes through the device's time zone. */
const DateRow = ({
  title = 'Date',
  emptyText = 'Choose a date',
  isOptional,
  value,
  onChange,
  ...rowProps
}) => {
  const today = getToday(useAccount().timeZone);
  const [isOpen, setIsOpen] = useState(false);

  const selectDate = (date) => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        subtitle={value ? formatShortDate(value) : emptyText}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Calendar value={value} today={today} onChange={selectDate} />
          <Button variant="secondary" title="Today" onPress={() => selectDate(today)} />
          {isOptional && value && (
            <Button variant="plain" title="Remove date" onPress={() => selectDate(null)} />
          )}
        </Sheet>
      )}
    </>
  );
};

export default DateRow;

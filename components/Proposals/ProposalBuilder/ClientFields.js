import { useAccount } from '../../../tools/contexts/AccountContext';
import { useLiveQuery } from '../../../tools/contexts/useLiveQuery';
import { getToday } from '../../../tools/dates';
import { OPTIONAL_EMAIL_RULES, requireText } from '../../../tools/formRules';
import { listBookingsOnDate } from '../../../tools/proposals/queries';
import Badge from '../../Common/Badge';
import Banner from '../../Common/Banner';
import DateRow from '../../Common/DateRow';
import EmailField from '../../Common/EmailField';
import FormTextField from '../../Common/FormTextField';
import ListCard from '../../Common/ListCard';
import Section from '../../Common/Section';
import { useFormValue } from '../../Common/useFormValue';

const getDateBadge = (isPast, bookings) => {
  if (isPast) {
    return { label: 'In the past', tone: 'warning' };
  }
  return bookings.length > 0
    ? { label: 'Booked', tone: 'warning' }
    : { label: 'Date is free', tone: 'success' };
};

const ClientFields = ({ isDateRequired }) => {
  const today = getToday(useAccount().timeZone);
  const [date, setDate] = useFormValue('eventDate');
  const { data: bookings } = useLiveQuery(['event', 'proposal'], date, (database) =>
    listBookingsOnDate(database, date),
  );

  return (
    <Section overline="Client">
      <FormTextField
        isLabelHidden
        name="clientName"
        label="Client name"
        placeholder="Client name"
        icon="person-outline"
        autoCapitalize="words"
        rules={requireText('Enter your client’s name.')}
      />
      <EmailField
        isLabelHidden
        name="clientEmail"
        label="Client email"
        placeholder="Client email"
        icon="mail-outline"
        rules={OPTIONAL_EMAIL_RULES}
      />
      <ListCard>
        <DateRow
          title="Event date"
          emptyText={isDateRequired ? 'Choose a date before sending.' : 'Choose a date'}
          subtitleTone={isDateRequired && !date ? 'danger' : 'textMuted'}
          trailing={date && bookings && <Badge {...getDateBadge(date < today, bookings)} />}
          value={date}
          onChange={setDate}
        />
      </ListCard>
      {bookings?.length > 0 && (
        <Banner message={`This date is already booked for ${bookings.join(', ')}.`} />
      )}
    </Section>
  );
};

export default ClientFields;

import ListCard from '../../Common/ListCard';
import SwitchRow from '../../Common/SwitchRow';
import { useFormValue } from '../../Common/useFormValue';

const DropOffFields = () => {
  const [dropOffLock, setDropOffLock] = useFormValue('dropOffLock');
  return (
    <ListCard>
      <SwitchRow
        icon="lock-closed-outline"
        title="Drop-off lock"
        subtitle="For a booth with no attendant. Hides settings and keeps guests out of other apps."
        value={dropOffLock}
        onChange={setDropOffLock}
      />
    </ListCard>
  );
};

export default {
  title: 'Drop-off',
  icon: 'lock-closed-outline',
  useSummary: ({ dropOffLock }) => (dropOffLock ? 'Locked' : 'Not locked'),
  Fields: DropOffFields,
};

import { joinDetails } from '../../../tools/formatting';
import ListCard from '../../Common/ListCard';
import SwitchRow from '../../Common/SwitchRow';
import { useFormValue } from '../../Common/useFormValue';
import { EVENT_SWITCHES } from '../../Gallery/eventSwitches';

const FormSwitchRow = ({ name }) => {
  const [value, setValue] = useFormValue(name);
  return <SwitchRow {...EVENT_SWITCHES[name]} value={value} onChange={setValue} />;
};

const GalleryFields = () => (
  <ListCard>
    {Object.keys(EVENT_SWITCHES).map((name) => (
      <FormSwitchRow key={name} name={name} />
    ))}
  </ListCard>
);

export default {
  title: 'Gallery and virtual booth',
  icon: 'images-outline',
  useSummary: ({ galleryEnabled, autoApprove, virtualEnabled }) =>
    joinDetails(
      galleryEnabled ? 'Gallery on' : 'Gallery off',
      !autoApprove && 'You approve',
      virtualEnabled ? 'Virtual booth on' : 'Virtual booth off',
    ),
  Fields: GalleryFields,
};

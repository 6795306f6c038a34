import { useNavigation } from '@react-navigation/native';
import { useDeviceSetting } from '../../tools/contexts/WorkspaceContext';
import Banner from '../Common/Banner';
import { DRAFTS_SETTING } from './useStoredDraft';

/** Leads back to a design that was being edited when the app closed. */
const DraftBanner = () => {
  const navigation = useNavigation();
  const [drafts] = useDeviceSetting(DRAFTS_SETTING);
  const draft = Object.values(drafts ?? {}).at(-1);

  return draft ? (
    <Banner
      icon="brush-outline"
      tone="link"
      message={`“${draft.design.name}” has unsaved changes.`}
      actionTitle="Continue"
      onAction={() => navigation.navigate('DesignEditor', draft.params)}
    />
  ) : null;
};

export default DraftBanner;

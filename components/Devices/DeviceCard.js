import { useState } from 'react';
import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useRecord } from '../../tools/contexts/useLiveQuery';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatAge } from '../../tools/dates';
import { joinLines } from '../../tools/formatting';
import { requireText } from '../../tools/formRules';
import ActionCard from '../Common/ActionCard';
import Badge from '../Common/Badge';
import FormSheet from '../Common/FormSheet';
import FormTextField from '../Common/FormTextField';
import ListRow from '../Common/ListRow';

const KIND_ICONS = { phone: 'phone-portrait-outline', tablet: 'tablet-landscape-outline' };

const DeviceCard = ({ device, isCurrent }) => {
  const { api, store, sync } = useWorkspace();
  const { confirmAction, showToast } = useFeedback();
  const user = useRecord('user', device.userId).data;
  const [isRenaming, setIsRenaming] = useState(false);
  const syncText = device.lastSyncAt ? `Synced ${formatAge(device.lastSyncAt)}` : 'Never synced';

  const [signOutDevice, isSigningOut] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Sign out this device?',
      message: `“${device.label}” stops syncing at once. A running booth keeps taking photos, and sends them when the same person signs in there again.`,
      confirmLabel: 'Sign out device',
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.auth.signOutDevice(device.id);
      await sync.syncRecords();
      showToast(`“${device.label}” was signed out`);
    }
  });

  return (
    <ActionCard
      actions={[
        { icon: 'create-outline', title: 'Rename', onPress: () => setIsRenaming(true) },
        !isCurrent && {
          icon: 'log-out-outline',
          title: 'Sign out',
          label: `Sign out ${device.label}`,
          isLoading: isSigningOut,
          onPress: signOutDevice,
        },
      ]}
    >
      <ListRow
        icon={KIND_ICONS[device.kind]}
        title={device.label}
        subtitle={joinLines(user?.name, syncText)}
        trailing={isCurrent && <Badge label="This device" tone="success" />}
      />
      {isRenaming && (
        <FormSheet
          title="Rename device"
          defaultValues={{ label: device.label }}
          submitTitle="Save"
          onSubmit={({ label }) => store.updateRecord('device', device.id, { label: label.trim() })}
          onClose={() => setIsRenaming(false)}
        >
          <FormTextField name="label" label="Device name" rules={requireText('Enter a name.')} />
        </FormSheet>
      )}
    </ActionCard>
  );
};

export default DeviceCard;

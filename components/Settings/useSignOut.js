import { useAction, useFeedback } from '../../tools/contexts/FeedbackContext';
import { useSession } from '../../tools/contexts/SessionContext';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import { formatCount } from '../../tools/formatting';

/** Returns a function that signs this device out, and asks first if it has unsent work. */
export const useSignOut = () => {
  const { profile, signOut } = useSession();
  const { sync } = useWorkspace();
  const { confirmAction } = useFeedback();

  const [requestSignOut] = useAction(async () => {
    const { pendingCount, failedCount } = sync.getStatus();
    const unsentCount = pendingCount + failedCount;
    const question = {
      title: `${formatCount(unsentCount, 'item hasn’t', 'items haven’t')} synced`,
      message: `Unsent work stays safe on this device. It’s sent the next time ${profile.user.email} signs in here, and guests wait until then.`,
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    };
    if (unsentCount === 0 || (await confirmAction(question))) {
      await signOut();
    }
  });
  return requestSignOut;
};

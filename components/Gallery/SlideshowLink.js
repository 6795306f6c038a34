import { useAction } from '../../tools/contexts/FeedbackContext';
import { useRecords } from '../../tools/contexts/useLiveQuery';
import { useServerCalls } from '../../tools/contexts/useServerCalls';
import { useWorkspace } from '../../tools/contexts/WorkspaceContext';
import QueryResult from '../Common/QueryResult';
import LinkCard from './LinkCard';
import LinkSettings from './LinkSettings';

const SWITCH_ROW = {
  icon: 'tv-outline',
  title: 'TV link',
  subtitle: 'Works with the gallery on or off. Turning it on again makes a new link.',
};

const OFF_STATE = {
  title: 'Play it on any TV',
  message:
    'Get a slideshow link for the browser of a TV or laptop. New captures appear by themselves.',
};

const SlideshowLink = ({ event }) => {
  const { api, store } = useWorkspace();
  const { callAndPull, pushRecord } = useServerCalls();
  const linksQuery = useRecords('slideshowLink', { where: { eventId: event.id } });
  const [link] = linksQuery.data ?? [];

  const [setEnabled, isSaving] = useAction(async (isEnabled) => {
    if (isEnabled) {
      await pushRecord('event', event.id);
      await callAndPull(() => api.events.createSlideshowLink(event.id));
    } else {
      await store.deleteRecord('slideshowLink', link.id);
    }
  });

  return (
    <QueryResult query={linksQuery}>
      {() => (
        <LinkSettings
          event={event}
          linkSwitch={{
            ...SWITCH_ROW,
            value: Boolean(link),
            disabled: isSaving,
            onChange: setEnabled,
          }}
          offState={OFF_STATE}
          regenerateLink={api.events.regenerateSlideshowToken}
        >
          <LinkCard
            url={link?.pageUrl}
            description="Open this in the browser of any TV or laptop to play the slideshow."
          />
        </LinkSettings>
      )}
    </QueryResult>
  );
};

export default SlideshowLink;

import { useState } from 'react';
import { loadContactRows, removeDuplicateContacts } from '../tools/contacts';
import { useAccount } from '../tools/contexts/AccountContext';
import { useCsvExport } from '../tools/contexts/useCsvExport';
import { usePagedRecords, useRecordCount } from '../tools/contexts/useLiveQuery';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { useScreenSize } from '../tools/screenSize';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import PagedList from './Common/PagedList';
import Screen from './Common/Screen';
import SearchField from './Common/SearchField';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import ContactCard from './Contacts/ContactCard';
import EventFilter from './Contacts/EventFilter';

/** Route params: `eventId`, to start with one event's contacts. */
const Contacts = ({ navigation, route }) => {
  const { database } = useWorkspace();
  const { timeZone } = useAccount();
  const { isWide } = useScreenSize();
  const [eventId, setEventId] = useState(route.params?.eventId ?? null);
  const [expandedId, setExpandedId] = useState(null);
  const [search, setSearch] = useState('');
  const query = { search, where: eventId ? { eventId } : {} };
  const contactsQuery = usePagedRecords('contact', query);
  const contacts = removeDuplicateContacts(contactsQuery.data);
  const hasContacts = useRecordCount('contact').data > 0;
  const storedCount = useRecordCount('contact', query).data ?? 0;
  const duplicateCount = (contactsQuery.data?.length ?? 0) - contacts.length;
  const contactCount = Math.max(0, storedCount - duplicateCount);
  const [exportContacts, isExporting] = useCsvExport('contacts.csv', () =>
    loadContactRows(database, query, timeZone),
  );

  return (
    <Screen
      title="Contacts"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        contacts.length > 0 && (
          <Button
            icon="download-outline"
            title="Export CSV"
            isLoading={isExporting}
            onPress={exportContacts}
          />
        )
      }
    >
      {hasContacts && (
        <>
          <SearchField label="Search email or phone" value={search} onChange={setSearch} />
          <EventFilter contactCount={contactCount} eventId={eventId} onChange={setEventId} />
        </>
      )}
      <PagedList
        query={{ ...contactsQuery, data: contacts }}
        columnCount={isWide ? 2 : 1}
        refreshControl={useSyncRefreshControl()}
        renderItem={(contact) => (
          <ContactCard
            contact={contact}
            isExpanded={contact.id === expandedId}
            onToggle={() => setExpandedId(contact.id === expandedId ? null : contact.id)}
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title="No contacts match"
              message="Try part of an email or a phone number."
            />
          ) : (
            <EmptyState
              icon="id-card-outline"
              title="No contacts yet"
              message="Guests appear here when they tick the consent box as they share their photos."
            />
          )
        }
      />
    </Screen>
  );
};

export default Contacts;

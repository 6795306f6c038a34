import { useState } from 'react';
import { loadContactRows, removeDuplicateContacts } from '../tools/contacts';
import { useAccount } from '../tools/contexts/AccountContext';
import { useCsvExport } from '../tools/contexts/useCsvExport';
import { usePagedRecords, useRecord } from '../tools/contexts/useLiveQuery';
import { useWorkspace } from '../tools/contexts/WorkspaceContext';
import { useScreenSize } from '../tools/screenSize';
import Button from './Common/Button';
import Columns from './Common/Columns';
import EmptyState from './Common/EmptyState';
import PagedList from './Common/PagedList';
import Screen from './Common/Screen';
import SearchField from './Common/SearchField';
import { useSyncRefreshControl } from './Common/useSyncRefreshControl';
import ContactCard from './Contacts/ContactCard';
import EventFilterSheet from './Contacts/EventFilterSheet';

/** Route params: `eventId`, to start with one event's contacts. */
const Contacts = ({ navigation, route }) => {
  const { database } = useWorkspace();
  const { timeZone } = useAccount();
  const { isWide } = useScreenSize();
  const [eventId, setEventId] = useState(route.params?.eventId ?? null);
  const [isChoosingEvent, setIsChoosingEvent] = useState(false);
  const [search, setSearch] = useState('');
  const query = { search, where: eventId ? { eventId } : {} };
  const contactsQuery = usePagedRecords('contact', query);
  const contacts = removeDuplicateContacts(contactsQuery.data);
  const selectedEvent = useRecord('event', eventId).data;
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
      <Columns
        first={<SearchField label="Search email or phone" value={search} onChange={setSearch} />}
        second={
          <Button
            variant="secondary"
            icon="funnel-outline"
            title={selectedEvent?.name ?? 'All events'}
            onPress={() => setIsChoosingEvent(true)}
          />
        }
      />
      <PagedList
        query={{ ...contactsQuery, data: contacts }}
        columnCount={isWide ? 2 : 1}
        refreshControl={useSyncRefreshControl()}
        renderItem={(contact) => <ContactCard contact={contact} />}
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
      {isChoosingEvent && (
        <EventFilterSheet
          value={eventId}
          onChange={setEventId}
          onClose={() => setIsChoosingEvent(false)}
        />
      )}
    </Screen>
  );
};

export default Contacts;

// Picks the project's client from the account's, or goes on to add one.
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';

import { Action, BottomSheet, LinkRow, Notice, PageList, SearchField, Txt } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { useRecords } from '@/stores/records';
import type { Client } from '@core/records';

import { ClientForm } from './ClientForm';

export const contactsOf = ({ phone, email }: Client) => [phone, email].filter(Boolean).join(' · ');

interface Props {
  onPick: (clientId: string) => Promise<unknown>;
  onClose: () => void;
}

export function ClientPicker({ onPick, onClose }: Props) {
  const clients = useRecords((records) => records.clients);
  const sorted = useMemo(
    () => [...clients.values()].sort((a, b) => a.name.localeCompare(b.name)),
    [clients],
  );
  const [adding, setAdding] = useState(sorted.length === 0);
  const [query, setQuery] = useState('');
  const pick = useTask(async (clientId: string) => {
    await onPick(clientId);
    onClose();
  });
  if (adding) {
    return <ClientForm client={null} suggestedName={query} onSaved={onPick} onClose={onClose} />;
  }

  const wanted = query.trim().toLowerCase();
  const found = sorted.filter((client) =>
    `${client.name} ${contactsOf(client)}`.toLowerCase().includes(wanted),
  );
  return (
    <BottomSheet
      open
      title="Client"
      onClose={onClose}
      scroll={false}
      header={
        <>
          <SearchField label="Search clients" value={query} onChangeText={setQuery} />
          {pick.error ? <Notice tone="danger" message={pick.error} /> : null}
        </>
      }
      footer={<Action label="Add a client" icon={Plus} onPress={() => setAdding(true)} />}
    >
      <PageList
        data={found}
        ListEmptyComponent={<Txt tone="secondary">No client matches. Add them below.</Txt>}
        renderItem={({ item }) => (
          <LinkRow label={item.name} hint={contactsOf(item)} onPress={() => pick.run(item.id)} />
        )}
      />
    </BottomSheet>
  );
}

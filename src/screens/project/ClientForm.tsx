// Adds a client, or edits one for all their projects.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/kit';
import { newId } from '@/services/ids';
import { saveRecords, serverNow } from '@/stores/records';
import { typedText } from '@core/numbers';
import { clientSchema, type Client } from '@core/records';

import { FormSheet } from './FormSheet';

const { name, phone, email } = clientSchema.shape;
const typedClient = z.object({ name, phone: typedText(phone), email: typedText(email) });

interface Props {
  client: Client | null;
  /** What was searched for before choosing to add. */
  suggestedName?: string;
  onSaved?: (clientId: string) => Promise<unknown>;
  onClose: () => void;
}

export function ClientForm({ client, suggestedName = '', onSaved, onClose }: Props) {
  const [id] = useState(() => client?.id ?? newId());
  const form = useForm({
    resolver: zodResolver(typedClient),
    defaultValues: {
      name: client?.name ?? suggestedName,
      phone: client?.phone ?? '',
      email: client?.email ?? '',
    },
  });
  async function save(values: z.output<typeof typedClient>) {
    const record = clientSchema.parse({ ...client, ...values, id, updatedAt: serverNow() });
    await saveRecords([{ resource: 'clients', record }]);
    await onSaved?.(id);
  }
  return (
    <FormSheet
      title={client ? 'Edit client' : 'New client'}
      saveLabel="Save client"
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label="Client name"
        autoCapitalize="words"
        autoFocus={!client}
      />
      <FormField control={form.control} name="phone" label="Phone" keypad="phone" />
      <FormField control={form.control} name="email" label="E-mail" keypad="email" />
    </FormSheet>
  );
}

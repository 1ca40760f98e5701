// Edits the terms of one proposal.
import { useState } from 'react';

import { Action, BottomSheet, Field } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { ask } from '@/stores/prompts';

interface Props {
  terms: string;
  onSave: (terms: string) => Promise<unknown>;
  onClose: () => void;
}

export function TermsSheet({ terms, onSave, onClose }: Props) {
  const [text, setText] = useState(terms);
  const save = useTask(async () => {
    if (text !== terms) await onSave(text.trim());
    onClose();
  });

  async function leave() {
    const question = {
      title: 'Discard your changes?',
      message: 'The terms you typed have not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
      danger: true,
    };
    if (text === terms || (await ask(question))) onClose();
  }

  return (
    <BottomSheet
      open
      title="Terms"
      onClose={leave}
      footer={<Action label="Save terms" onPress={save.run} busy={save.busy} />}
    >
      <Field
        multiline
        numberOfLines={8}
        label="Terms of this proposal"
        hint="New proposals start from the terms in your account."
        placeholder="Deposit, lead time, what the price includes"
        value={text}
        onChangeText={setText}
        error={save.error ?? undefined}
      />
    </BottomSheet>
  );
}

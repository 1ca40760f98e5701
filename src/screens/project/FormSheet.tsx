// A short form in a sheet, which shows a failed save and asks before dropping what was typed.
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Action, BottomSheet, Notice } from '@/components/kit';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';

interface Props<Typed extends FieldValues, Parsed> {
  title: string;
  saveLabel: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  onSave: (values: Parsed) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>) {
  const { title, saveLabel, form, onSave, onClose, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const save = useTask(() =>
    form.handleSubmit(async (values) => {
      await onSave(values);
      onClose();
    })(),
  );
  const leave = async () => (!isDirty || (await confirmDiscard())) && onClose();
  return (
    <BottomSheet
      open
      title={title}
      onClose={leave}
      footer={<Action label={saveLabel} onPress={save.run} busy={save.busy} />}
    >
      {children}
      {save.error ? <Notice tone="danger" message={save.error} /> : null}
    </BottomSheet>
  );
}

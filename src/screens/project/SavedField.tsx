// A field with no Save button: it stores a valid change on a pause, on Done and on leaving.
import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react';
import type { z } from 'zod';

import { Field } from '@/components/kit';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { useAppNavigation } from '../routes';

const PAUSE_MS = 400;

interface Props<Value> extends Omit<ComponentProps<typeof Field>, 'value' | 'onChangeText'> {
  /** The stored value as text. */
  stored: string;
  schema: z.ZodType<Value, string>;
  save: (value: Value) => Promise<unknown>;
  /** A pause only checks the text, where saving half a number would have consequences. */
  deliberate?: boolean;
}

export function SavedField<Value>({ stored, schema, save, deliberate, ...field }: Props<Value>) {
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  /** The last save since the typing began, which `stored` may not show yet. */
  const saving = useRef<{ value: Value; done: Promise<unknown> } | null>(null);
  const untouched = typed === null || (typed.trim() === '' && stored === '');
  useLeaveGuard(Boolean(error) || !(untouched || schema.safeParse(typed).success));

  async function commit(finished: boolean) {
    if (typed === null) return;
    const parsed = schema.safeParse(typed);
    if (!parsed.success) {
      // An emptied field is usually about to be filled again.
      if (!untouched && (finished || typed !== '')) setError(parsed.error.issues[0]?.message);
      return;
    }
    if (deliberate && !finished) return;
    const before = saving.current ? saving.current.value : schema.safeParse(stored).data;
    if (parsed.data !== before) saving.current = { value: parsed.data, done: save(parsed.data) };
    const mine = saving.current;
    try {
      await mine?.done;
      setError(undefined);
      if (finished) setTyped((now) => (now === typed ? null : now));
    } catch (cause) {
      setError(cause instanceof Error ? cause.message : 'This was not saved. Try again.');
    } finally {
      if (saving.current === mine) saving.current = null;
    }
  }

  const commitLatest = useEffectEvent(commit);
  useEffect(() => {
    const pause = setTimeout(() => commitLatest(false), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
  useEffect(() => {
    // On a phone, tapping a button does not take the focus from a field.
    const stopListening = navigation.addListener('blur', () => commitLatest(true));
    return () => {
      stopListening();
      void commitLatest(true);
    };
  }, [navigation]);

  return (
    <Field
      {...field}
      value={typed ?? stored}
      error={error}
      onChangeText={(text) => {
        setTyped(text);
        setError(undefined);
      }}
      onBlur={() => commit(true)}
      onSubmitEditing={field.multiline ? undefined : () => commit(true)}
    />
  );
}

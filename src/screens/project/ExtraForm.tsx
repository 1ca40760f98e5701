// Adds or edits one free line of the price: a worktop, delivery, fitting or a discount.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/kit';
import { formatMoney } from '@core/money';
import { moneyText, typedMoney } from '@core/numbers';
import { extraSchema, type Extra } from '@core/records';

import { FormSheet } from './FormSheet';

interface Props {
  extra?: Extra;
  currency: string;
  /** The project's total without this line. */
  subtotalMinor: number;
  onSave: (extra: Extra) => Promise<unknown>;
  onClose: () => void;
}

export function ExtraForm({ extra, currency, subtotalMinor, onSave, onClose }: Props) {
  const amount = extraSchema.shape.amountMinor.refine(
    (minor) => minor >= 0 || subtotalMinor + minor >= 0,
    `A discount cannot be more than the subtotal, ${formatMoney(subtotalMinor, currency)}.`,
  );
  const form = useForm({
    resolver: zodResolver(
      z.object({ label: extraSchema.shape.label, amountMinor: typedMoney(amount, currency) }),
    ),
    defaultValues: {
      label: extra?.label ?? '',
      amountMinor: extra ? moneyText(extra.amountMinor, currency) : '',
    },
  });
  async function save(values: Extra) {
    // Saving an unchanged line must not make a revision.
    if (values.label !== extra?.label || values.amountMinor !== extra.amountMinor) {
      await onSave(values);
    }
  }
  return (
    <FormSheet
      title={extra ? 'Edit extra' : 'New extra'}
      saveLabel="Save extra"
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="label"
        label="Description"
        placeholder="Worktop, delivery, fitting, discount…"
        autoFocus={!extra}
      />
      <FormField
        control={form.control}
        name="amountMinor"
        label="Amount"
        keypad="signed"
        unit={currency}
        hint="Extras take no markup. Start with a minus for a discount."
      />
    </FormSheet>
  );
}

// Role, currency, markup and rates, and how each follows a change of another.
import { numberText } from '@core/numbers';
import { DEFAULT_MARKUP_PCT, type Profile } from '@core/records';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField, Notice, Row, Segments } from '@/components/kit';
import { useCatalog } from '@/stores/catalog';

import { CurrencyPicker } from './CurrencyPicker';
import type { ProfileForm } from './useProfileForm';

export const PRICING_FIELDS = [
  'role',
  'currency',
  'defaultMarkupPct',
  'labourRatePerHour',
  'exchangeRate',
] as const;

export const ROLE_LABELS: Record<Profile['role'], string> = {
  maker: 'Maker',
  designer: 'Designer',
};
const ROLE_OPTIONS = (['maker', 'designer'] as const).map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

const EDIT = { shouldDirty: true };

interface Props {
  form: ProfileForm;
  /** The currency of the stored profile, if there is one yet. */
  savedCurrency?: string;
}

export function PricingFields({ form, savedCurrency }: Props) {
  const { control } = form;
  const [role, currency] = useWatch({ control, name: ['role', 'currency'] });
  const catalogCurrency = useCatalog((state) => state.currency);

  function changeRole(next: Profile['role']) {
    const followsRole = form.getValues('defaultMarkupPct') === numberText(DEFAULT_MARKUP_PCT[role]);
    if (followsRole) form.setValue('defaultMarkupPct', numberText(DEFAULT_MARKUP_PCT[next]), EDIT);
    form.setValue('role', next, EDIT);
  }

  // A rate means nothing in another currency, so it is asked for again rather than relabelled.
  function changeCurrency(next: string) {
    form.setValue('currency', next, EDIT);
    for (const rate of ['labourRatePerHour', 'exchangeRate'] as const) {
      const saved = next === savedCurrency ? form.formState.defaultValues?.[rate] : '';
      form.setValue(rate, saved ?? '', EDIT);
      form.clearErrors(rate);
    }
  }

  return (
    <>
      <Segments
        label="Role"
        hint="It only sets your starting markup."
        options={ROLE_OPTIONS}
        value={role}
        onChange={changeRole}
      />
      <CurrencyPicker value={currency} onChange={changeCurrency} />
      {savedCurrency && currency !== savedCurrency ? (
        <Notice
          message={`Enter your rates again in ${currency}. Projects you already have keep their currency and rates.`}
        />
      ) : null}
      {catalogCurrency && catalogCurrency !== currency ? (
        <FormField
          control={control}
          name="exchangeRate"
          label="Exchange rate"
          keypad="decimal"
          unit={`${currency} for 1 ${catalogCurrency}`}
          hint={`The supplier's prices are in ${catalogCurrency}.`}
        />
      ) : null}
      <Row align="flex-start">
        <FormField
          control={control}
          name="defaultMarkupPct"
          label="Default markup"
          keypad="decimal"
          unit="%"
          style={styles.half}
        />
        <FormField
          control={control}
          name="labourRatePerHour"
          label="Labour rate"
          keypad="decimal"
          unit={`${currency}/h`}
          hint={savedCurrency ? undefined : 'You can set it later.'}
          style={styles.half}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });

// The profile as a form: its fields as typed text, judged by the record's own rules.
import { moneyText, numberText, typedMoney, typedNumber, typedText } from '@core/numbers';
import { exchangeRateField, minorField, profileSchema, type Profile } from '@core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useCatalog } from '@/stores/catalog';

const rules = profileSchema.shape;

const filled = (message: string) => z.string().trim().min(1, message);

interface Situation {
  currency: string;
  catalogCurrency: string | null;
  /** At setup the labour rate may wait; after it, an empty one is an oversight. */
  labourOptional: boolean;
}

function exchangeRateRule({ currency, catalogCurrency }: Situation) {
  // With no catalog at hand there is nothing to ask, and a rate already stored is kept.
  if (catalogCurrency === null) return typedNumber(rules.exchangeRate);
  if (catalogCurrency === currency) return z.string().transform(() => null);
  return filled(`Enter how many ${currency} one ${catalogCurrency} costs.`).pipe(
    typedNumber(exchangeRateField, currency),
  );
}

function formSchema(situation: Situation) {
  const labourText = situation.labourOptional
    ? z.string().transform((text) => text.trim() || '0')
    : filled(`Enter your rate in ${situation.currency}, or 0 to leave labour out.`);
  return z.object({
    name: rules.name,
    businessName: rules.businessName,
    address: typedText(rules.address),
    phone: typedText(rules.phone),
    email: typedText(rules.email),
    taxId: typedText(rules.taxId),
    terms: typedText(rules.terms),
    role: rules.role,
    currency: rules.currency,
    defaultMarkupPct: typedNumber(rules.defaultMarkupPct, '%'),
    labourRatePerHour: labourText.pipe(typedMoney(minorField, situation.currency)),
    exchangeRate: exchangeRateRule(situation),
    vatPct: typedNumber(rules.vatPct.unwrap(), '%'),
    kerfMm: typedNumber(rules.kerfMm.unwrap(), 'mm'),
    trimMm: typedNumber(rules.trimMm.unwrap(), 'mm'),
    shareSheets: rules.shareSheets,
  });
}

export function textsOf(profile: Profile) {
  const { name, businessName, role, currency, shareSheets } = profile;
  return {
    ...{ name, businessName, role, currency, shareSheets },
    address: profile.address ?? '',
    phone: profile.phone ?? '',
    email: profile.email ?? '',
    taxId: profile.taxId ?? '',
    terms: profile.terms ?? '',
    defaultMarkupPct: numberText(profile.defaultMarkupPct),
    labourRatePerHour: moneyText(profile.labourRatePerHour, currency),
    exchangeRate: numberText(profile.exchangeRate),
    vatPct: numberText(profile.vatPct),
    kerfMm: numberText(profile.kerfMm),
    trimMm: numberText(profile.trimMm),
  };
}

export type ProfileTexts = ReturnType<typeof textsOf>;
export type ProfileFieldName = keyof ProfileTexts;
export type ProfileForm = UseFormReturn<ProfileTexts, unknown, Partial<Profile>>;

/** Checks and returns only `fields`, so that a form never writes what it did not show. */
export function useProfileForm(
  fields: readonly ProfileFieldName[],
  defaultValues: Partial<ProfileTexts>,
  { labourOptional = false } = {},
): ProfileForm {
  const resolver: Resolver<ProfileTexts, unknown, Partial<Profile>> = (texts, context, options) => {
    const catalogCurrency = useCatalog.getState().currency;
    const { shape } = formSchema({ currency: texts.currency, catalogCurrency, labourOptional });
    const shown = z.object(Object.fromEntries(fields.map((field) => [field, shape[field]])));
    const resolve = zodResolver(shown) as unknown as typeof resolver;
    return resolve(texts, context, options);
  };
  return useForm<ProfileTexts, unknown, Partial<Profile>>({
    defaultValues,
    resolver,
    mode: 'onTouched',
  });
}

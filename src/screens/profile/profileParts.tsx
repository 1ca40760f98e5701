// The three short forms that Account leads to: each one's title, fields and controls.
import type { Profile } from '@core/records';
import type { ComponentType } from 'react';
import { Controller } from 'react-hook-form';

import { FormField, Toggle } from '@/components/kit';

import type { ProfilePart } from '../routes';
import { NAME_FIELDS, NameFields } from './NameFields';
import { PRICING_FIELDS, PricingFields } from './PricingFields';
import type { ProfileFieldName, ProfileForm } from './useProfileForm';

interface Props {
  form: ProfileForm;
  profile: Profile;
}

function Business({ form }: Props) {
  const { control } = form;
  return (
    <>
      <NameFields form={form} />
      <FormField
        control={control}
        name="address"
        label="Address"
        multiline
        autoComplete="street-address"
      />
      <FormField control={control} name="phone" label="Phone" keypad="phone" autoComplete="tel" />
      <FormField
        control={control}
        name="email"
        label="Contact e-mail"
        keypad="email"
        autoComplete="email"
      />
      <FormField
        control={control}
        name="taxId"
        label="Tax ID"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="terms"
        label="Standard terms"
        hint="Each new proposal starts with these."
        multiline
      />
    </>
  );
}

function Pricing({ form, profile }: Props) {
  return (
    <>
      <PricingFields form={form} savedCurrency={profile.currency} />
      <FormField
        control={form.control}
        name="vatPct"
        label="VAT"
        keypad="decimal"
        unit="%"
        hint="Shown on top of the total. 0 leaves it out."
      />
    </>
  );
}

function Cutting({ form: { control } }: Props) {
  return (
    <>
      <FormField
        control={control}
        name="kerfMm"
        label="Kerf"
        keypad="decimal"
        unit="mm"
        hint="What the saw blade takes between two parts."
      />
      <FormField
        control={control}
        name="trimMm"
        label="Trim"
        keypad="whole"
        unit="mm"
        hint="Cut off each edge of a new sheet."
      />
      <Controller
        control={control}
        name="shareSheets"
        render={({ field }) => (
          <Toggle
            label="Share sheets between items"
            hint="Price the sheets that the cutting layout needs, instead of whole sheets for every piece."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

interface Part {
  title: string;
  subtitle: string;
  fields: readonly ProfileFieldName[];
  Controls: ComponentType<Props>;
}

export const PROFILE_PARTS: Record<ProfilePart, Part> = {
  business: {
    title: 'Business details',
    subtitle: 'Printed on your proposals',
    fields: [...NAME_FIELDS, 'address', 'phone', 'email', 'taxId', 'terms'],
    Controls: Business,
  },
  pricing: {
    title: 'Pricing',
    subtitle: 'Sent proposals never change',
    fields: [...PRICING_FIELDS, 'vatPct'],
    Controls: Pricing,
  },
  cutting: {
    title: 'Cutting',
    subtitle: 'Copied to each new project',
    fields: ['kerfMm', 'trimMm', 'shareSheets'],
    Controls: Cutting,
  },
};

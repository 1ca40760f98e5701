// Who the user is: the first fields of Profile setup and of the business details.
import { FormField } from '@/components/kit';

import type { ProfileForm } from './useProfileForm';

export const NAME_FIELDS = ['name', 'businessName'] as const;

export function NameFields({ form: { control } }: { form: ProfileForm }) {
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="businessName"
        label="Business name"
        hint="Optional. It heads your proposals."
        autoComplete="organization"
        autoCapitalize="words"
      />
    </>
  );
}

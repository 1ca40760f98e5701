// The first screen of a new account: who the user is and how they price.
import { numberText } from '@core/numbers';
import { DEFAULT_MARKUP_PCT, type Profile } from '@core/records';
import { useEffect } from 'react';

import { Action, Notice, Page, Pulse } from '@/components/kit';
import { confirmSignOut } from '@/components/sync/AccountSecurity';
import { useTask } from '@/hooks/useTask';
import { feelSuccess } from '@/services/haptics';
import { refreshCatalog, useCatalog } from '@/stores/catalog';
import { serverNow } from '@/stores/records';
import { useSession } from '@/stores/session';

import { NAME_FIELDS, NameFields } from './profile/NameFields';
import { PRICING_FIELDS, PricingFields } from './profile/PricingFields';
import { saveProfile } from '@/stores/profile';
import { useProfileForm } from './profile/useProfileForm';

const HEADING = {
  title: 'Set up your workshop',
  subtitle: 'You can change all of this in Account',
  back: false,
};

export function ProfileSetupScreen() {
  // The form starts in the catalog's currency, so it waits for the catalog's first answer.
  const answered = useCatalog((state) => state.fetchedAt !== null || state.failed);
  useEffect(() => {
    refreshCatalog().catch(() => {});
  }, []);

  if (answered) return <SetupForm />;
  return (
    <Page {...HEADING}>
      <Pulse height={72} />
      <Pulse height={72} />
      <Pulse height={72} />
    </Page>
  );
}

function SetupForm() {
  const accountId = useSession((session) => session.accountId);
  const catalogCurrency = useCatalog((state) => state.currency);
  const form = useProfileForm(
    [...NAME_FIELDS, ...PRICING_FIELDS],
    {
      name: '',
      businessName: '',
      role: 'maker',
      currency: catalogCurrency ?? 'EUR',
      defaultMarkupPct: numberText(DEFAULT_MARKUP_PCT.maker),
      labourRatePerHour: '',
      exchangeRate: '',
    },
    { labourOptional: true },
  );
  const save = useTask(async (fields: Partial<Profile>) => {
    await saveProfile({ ...fields, id: accountId ?? undefined, createdAt: serverNow() });
    feelSuccess();
  });

  return (
    <Page
      {...HEADING}
      footer={
        <>
          {save.error ? <Notice tone="danger" message={save.error} /> : null}
          <Action
            label="Open my workshop"
            busy={save.busy}
            onPress={form.handleSubmit(save.run)}
            testID="save-profile"
          />
        </>
      }
    >
      <NameFields form={form} />
      <PricingFields form={form} />
      <Action kind="quiet" label="Use another account" onPress={confirmSignOut} />
    </Page>
  );
}

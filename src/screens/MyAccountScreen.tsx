// The Account tab: the profile and the workshop's defaults at a glance, the theme, and the way out.
import { formatMoney } from '@core/money';
import type { Profile } from '@core/records';

import {
  Action,
  Grow,
  Page,
  Panel,
  Row,
  Section,
  Segments,
  Tag,
  Txt,
  ValueRow,
} from '@/components/kit';
import { LogoField } from '@/components/photos/LogoField';
import { AccountSecurity } from '@/components/sync/AccountSecurity';
import { useCatalog } from '@/stores/catalog';
import { toast } from '@/stores/prompts';
import { useRecords } from '@/stores/records';
import { chooseScheme, useColors, type Scheme } from '@/theme';

import { ROLE_LABELS } from './profile/PricingFields';
import { PROFILE_PARTS } from './profile/profileParts';
import type { ProfilePart, ScreenProps } from './routes';

const SCHEMES = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

function changeScheme(scheme: Scheme) {
  chooseScheme(scheme).catch(() => toast('The theme could not be kept for next time.'));
}

export function MyAccountScreen({ navigation }: ScreenProps<'Account'>) {
  const profile = useRecords((records) => records.profile);
  const { scheme } = useColors();
  if (!profile) return null;

  const heading = (part: ProfilePart) => {
    const { title } = PROFILE_PARTS[part];
    const edit = () => navigation.navigate('ProfileEdit', { part });
    return {
      title,
      action: (
        <Action
          kind="quiet"
          label="Edit"
          spokenLabel={`Edit ${title.toLowerCase()}`}
          onPress={edit}
        />
      ),
    };
  };

  return (
    <Page title="Account">
      <Section {...heading('business')}>
        <BusinessCard profile={profile} />
        <LogoField />
      </Section>
      <Section {...heading('pricing')}>
        <PricingCard profile={profile} />
      </Section>
      <Section {...heading('cutting')}>
        <Panel>
          <ValueRow label="Units" value="Millimetres (mm)" />
          <ValueRow label="Kerf" value={`${profile.kerfMm} mm`} />
          <ValueRow label="Trim" value={`${profile.trimMm} mm`} />
          <ValueRow label="Shared sheets" value={profile.shareSheets ? 'On' : 'Off'} />
        </Panel>
      </Section>
      <Section title="Theme">
        <Segments bare label="Theme" options={SCHEMES} value={scheme} onChange={changeScheme} />
      </Section>
      <AccountSecurity />
    </Page>
  );
}

function BusinessCard({ profile }: { profile: Profile }) {
  const { name, businessName, address, phone, email, taxId } = profile;
  const contacts = [address, phone, email, taxId && `Tax ID ${taxId}`].filter(Boolean).join('\n');
  return (
    <Panel testID="business-card">
      <Row align="flex-start">
        <Grow>
          <Txt variant="subheading">{businessName || name}</Txt>
          {businessName ? <Txt tone="secondary">{name}</Txt> : null}
        </Grow>
        <Tag tone="blue" label={ROLE_LABELS[profile.role]} />
      </Row>
      <Txt variant="small" tone="secondary">
        {contacts || 'Add your address and contacts, and they appear on every proposal.'}
      </Txt>
    </Panel>
  );
}

function PricingCard({ profile }: { profile: Profile }) {
  const { currency, labourRatePerHour, exchangeRate } = profile;
  const catalogCurrency = useCatalog((state) => state.currency);
  const orNotSet = (isSet: boolean, value: string) =>
    isSet ? { value } : ({ value: 'Not set', tone: 'amber' } as const);
  return (
    <Panel testID="pricing-card">
      <ValueRow label="Currency" value={currency} />
      {catalogCurrency && catalogCurrency !== currency ? (
        <ValueRow
          label="Exchange rate"
          {...orNotSet(exchangeRate !== null, `1 ${catalogCurrency} = ${exchangeRate} ${currency}`)}
        />
      ) : null}
      <ValueRow label="Default markup" value={`${profile.defaultMarkupPct}%`} />
      <ValueRow
        label="Labour rate"
        {...orNotSet(labourRatePerHour > 0, `${formatMoney(labourRatePerHour, currency)} an hour`)}
      />
      <ValueRow label="VAT" value={profile.vatPct > 0 ? `${profile.vatPct}%` : 'None'} />
    </Panel>
  );
}

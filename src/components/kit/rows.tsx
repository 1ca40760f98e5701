// One-line rows of a card: a figure beside its name, and a link onward.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { SPACE, useColors, type Tone } from '@/theme';

import { Grow, Row } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';
import type { Glyph } from './types';

export function RowHint({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <Txt variant="small" tone="secondary">
      {text}
    </Txt>
  );
}

interface ValueProps {
  label: string;
  value: string;
  hint?: string;
  /** For the total that closes a list of figures. */
  strong?: boolean;
  tone?: Tone;
  /** Goes on the value. */
  testID?: string;
}

export function ValueRow({ label, value, hint, strong, tone, testID }: ValueProps) {
  return (
    <Row align="flex-start">
      <Grow>
        <Txt variant={strong ? 'subheading' : 'body'} tone={strong || hint ? 'text' : 'secondary'}>
          {label}
        </Txt>
        <RowHint text={hint} />
      </Grow>
      <Txt
        variant={strong ? 'amount' : 'strong'}
        tone={tone}
        align="right"
        style={styles.value}
        testID={testID}
      >
        {value}
      </Txt>
    </Row>
  );
}

interface LinkProps {
  label: string;
  hint?: string;
  value?: string;
  icon?: Glyph;
  onPress: () => void;
  testID?: string;
}

export function LinkRow({ label, hint, value, icon: Icon, ...tap }: LinkProps) {
  const colors = useColors();
  return (
    <Tap {...tap} style={styles.link}>
      {Icon ? <Icon size={20} color={colors.secondary} /> : null}
      <Grow>
        <Txt variant="strong">{label}</Txt>
        <RowHint text={hint} />
      </Grow>
      {value ? (
        <Txt tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Txt>
      ) : null}
      <ChevronRight size={18} color={colors.secondary} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '60%' },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
});

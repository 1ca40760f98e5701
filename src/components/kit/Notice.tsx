// A banner in the flow of a page, with at most one action.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useColors, type Tone } from '@/theme';

import { Grow, Row } from './layout';
import { Tap } from './Tap';
import { Txt } from './Txt';
import type { Glyph, Offer } from './types';

const ICONS: Partial<Record<Tone, Glyph>> = {
  danger: CircleAlert,
  amber: TriangleAlert,
  coral: TriangleAlert,
  green: CircleCheck,
};

interface Props {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: Glyph;
  action?: Offer;
  children?: ReactNode;
  testID?: string;
}

export function Notice({ tone = 'blue', title, message, icon, action, children, testID }: Props) {
  const colors = useColors();
  const Icon = icon ?? ICONS[tone] ?? Info;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      gap={SPACE.sm}
      style={[styles.notice, { backgroundColor: colors.tint[tone] }]}
      testID={testID}
    >
      <View style={styles.icon}>
        <Icon size={18} color={colors[tone]} />
      </View>
      <Grow>
        {title ? <Txt variant="label">{title}</Txt> : null}
        <Txt variant="small">{message}</Txt>
        {children}
        {action ? (
          <Tap onPress={action.onPress} style={styles.action}>
            <Txt variant="strong" tone={tone}>
              {action.label}
            </Txt>
          </Tap>
        ) : null}
      </Grow>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.gap, borderRadius: RADIUS.control },
  icon: { paddingTop: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.gap,
  },
});

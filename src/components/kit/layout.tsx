// Rows, stacks and titled sections.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE, useColors } from '@/theme';

import { Txt } from './Txt';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
}

export function Stack({ gap = SPACE.gap, align, style, ...view }: StackProps) {
  return <View {...view} style={[{ gap, alignItems: align }, style]} />;
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = SPACE.gap,
  align = 'center',
  justify,
  wrap,
  style,
  ...view
}: RowProps) {
  const layout = { gap, alignItems: align, justifyContent: justify };
  return <View {...view} style={[styles.row, wrap && styles.wrap, layout, style]} />;
}

/** Takes the room that its neighbours in a row leave. */
export function Grow({ style, ...view }: ViewProps) {
  return <View {...view} style={[styles.grow, style]} />;
}

export function Rule() {
  return <View style={[styles.rule, { backgroundColor: useColors().hairline }]} />;
}

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function Section({ title, hint, action, children, testID }: SectionProps) {
  return (
    <Stack style={styles.section} testID={testID}>
      <Row>
        <Grow>
          <Txt variant="heading" role="heading" aria-level={2}>
            {title}
          </Txt>
          {hint ? (
            <Txt variant="small" tone="secondary">
              {hint}
            </Txt>
          ) : null}
        </Grow>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  rule: { height: 1 },
  section: { marginTop: SPACE.sm },
});

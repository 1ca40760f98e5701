// The strip under a page or sheet that holds its main action.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, useColors } from '@/theme';

import { columnStyle } from './scrolling';

export function PinnedFooter({ covered, children }: { covered: number; children: ReactNode }) {
  const borderTopColor = useColors().hairline;
  return (
    <View style={[styles.strip, { borderTopColor, paddingBottom: covered + SPACE.gap }]}>
      <View style={[columnStyle, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1, paddingTop: SPACE.gap },
  content: { gap: SPACE.sm },
});

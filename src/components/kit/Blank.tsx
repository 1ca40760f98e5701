// An empty state: a drawing, a sentence and at most one button.
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme';

import { Action } from './Action';
import { Stack } from './layout';
import { CarcassDrawing } from './motifs';
import { Txt } from './Txt';
import type { Glyph, Offer } from './types';

interface Props {
  title: string;
  message: string;
  icon?: Glyph;
  /** Give it the secondary kind where the screen already has its main action. */
  action?: Offer & { kind?: 'main' | 'secondary' };
  testID?: string;
}

export function Blank({ title, message, icon, action, testID }: Props) {
  return (
    <Stack align="center" gap={SPACE.lg} style={styles.blank} testID={testID}>
      <CarcassDrawing icon={icon} />
      <Stack gap={SPACE.sm} style={styles.words}>
        <Txt variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Txt>
        <Txt tone="secondary" align="center">
          {message}
        </Txt>
      </Stack>
      {action ? <Action {...action} style={styles.action} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.lg },
  words: { maxWidth: 300 },
  action: { paddingHorizontal: SPACE.xl },
});

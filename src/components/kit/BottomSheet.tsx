// A titled sheet at the bottom of the screen, for a choice or a short form.
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePrompts } from '@/stores/prompts';
import { COLUMN_WIDTH, RADIUS, SPACE, useColors } from '@/theme';

import { IconAction } from './IconAction';
import { useKeyboardOpen } from './KeyboardFrame';
import { Row, Stack } from './layout';
import { Overlay } from './Overlay';
import { PinnedFooter } from './PinnedFooter';
import { PromptHost } from './PromptHost';
import { columnStyle, CoveredBottomContext, ScrollBody } from './scrolling';
import { Txt } from './Txt';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  header?: ReactNode;
  footer?: ReactNode;
  /** False makes it tall, for a body that scrolls by itself such as a PageList. */
  scroll?: boolean;
  children?: ReactNode;
  testID?: string;
}

export function BottomSheet({
  open,
  title,
  onClose,
  header,
  footer,
  scroll = true,
  children,
  testID,
}: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const covered = useKeyboardOpen() ? 0 : insets.bottom;
  const asking = usePrompts(({ questions }) => questions.length > 0);
  if (!open) return null;

  const look = {
    backgroundColor: colors.page,
    borderColor: colors.hairline,
    marginTop: insets.top + SPACE.xl,
  };
  return (
    <Overlay label={title} onDismiss={onClose} behind={asking} style={styles.bottom}>
      <View
        style={[styles.sheet, look, !scroll && styles.fill]}
        onAccessibilityEscape={onClose}
        testID={testID}
      >
        <Stack gap={SPACE.sm} style={[columnStyle, styles.top]}>
          <Row style={styles.titleBar}>
            <Txt
              variant="heading"
              role="heading"
              aria-level={2}
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </Txt>
            <IconAction icon={X} label="Close" tone="secondary" onPress={onClose} />
          </Row>
          {header}
        </Stack>
        <CoveredBottomContext value={footer ? 0 : covered}>
          {scroll ? (
            <ScrollBody>{children}</ScrollBody>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
        </CoveredBottomContext>
        {footer ? <PinnedFooter covered={covered}>{footer}</PinnedFooter> : null}
      </View>
      <PromptHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fill: { flex: 1 },
  top: { paddingTop: SPACE.gap, paddingBottom: SPACE.sm },
  titleBar: { marginRight: -SPACE.gap },
});

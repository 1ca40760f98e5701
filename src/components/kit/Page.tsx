// A whole screen: title, body and pinned footer, clear of the system bars, tab bar and keyboard.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, TOUCH, useColors } from '@/theme';

import { IconAction } from './IconAction';
import { KeyboardFrame, useKeyboardOpen } from './KeyboardFrame';
import { Grow, Row, Stack } from './layout';
import { BoardBand, SideboardDrawing } from './motifs';
import { PinnedFooter } from './PinnedFooter';
import { columnStyle, CoveredBottomContext, ScrollBody } from './scrolling';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string;
  /** Shown wherever there is a screen to return to. False hides it; a function replaces going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** False for a body that scrolls by itself, such as a PageList. */
  scroll?: boolean;
  /** Opens with the large drawing, and lets the title scroll away with it. */
  hero?: boolean;
  children?: ReactNode;
  testID?: string;
}

export function Page(props: Props) {
  const { title, subtitle, back, actions, header, footer, scroll = true, hero, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const keyboardOpen = useKeyboardOpen();

  const isTab = tabBarHeight !== undefined;
  const covered = keyboardOpen ? 0 : (tabBarHeight ?? insets.bottom);
  const showsBack = back ?? (!isTab && navigation?.canGoBack());
  const goBack = typeof back === 'function' ? back : () => navigation?.goBack();

  const titleBar = (
    <Row gap={SPACE.xs} style={styles.titleBar}>
      {showsBack ? (
        <View style={styles.back}>
          <IconAction icon={ChevronLeft} label="Back" onPress={goBack} testID="back" />
        </View>
      ) : null}
      <Grow>
        <Txt
          variant={isTab || hero ? 'display' : 'title'}
          role="heading"
          aria-level={1}
          numberOfLines={hero ? undefined : 1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Txt>
        {subtitle ? (
          <Txt
            variant={hero ? 'body' : 'small'}
            tone="secondary"
            numberOfLines={hero ? undefined : 1}
          >
            {subtitle}
          </Txt>
        ) : null}
      </Grow>
      {actions}
    </Row>
  );

  return (
    <KeyboardFrame
      style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}
      testID={props.testID}
    >
      {showsBack || keyboardOpen ? null : <BoardBand />}
      {hero ? null : (
        <Stack gap={SPACE.sm} style={[columnStyle, styles.top]}>
          {titleBar}
          {header}
        </Stack>
      )}
      <CoveredBottomContext value={footer ? 0 : covered}>
        {scroll ? (
          <ScrollBody>
            {hero ? <SideboardDrawing /> : null}
            {hero ? titleBar : null}
            {children}
          </ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </CoveredBottomContext>
      {footer ? <PinnedFooter covered={covered}>{footer}</PinnedFooter> : null}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { paddingTop: SPACE.gap, paddingBottom: SPACE.sm },
  titleBar: { minHeight: TOUCH },
  // Lines the chevron, rather than its touch target, up with the page's inset.
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
});

// The scrolling body of a page or sheet, as plain content or as a long list.
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  FlatList,
  Platform,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';

import { COLUMN_WIDTH, SPACE } from '@/theme';

import { useFieldGroup } from './fieldGroup';

/** How much of the body's lower end the tab bar or the home bar covers. */
export const CoveredBottomContext = createContext(0);

const BEHAVIOUR = {
  keyboardShouldPersistTaps: 'handled',
  // On the web, 'on-drag' would blur a field whenever the browser scrolls to it.
  keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
} satisfies ScrollViewProps;

function useContentStyle() {
  const paddingBottom = useContext(CoveredBottomContext) + SPACE.lg;
  return [columnStyle, styles.content, { paddingBottom }];
}

/** Props for a scroller that keeps the focused field above the keyboard. */
function useFieldViewport(scroller: () => ScrollView | null | undefined) {
  const offset = useRef(0);
  const group = useFieldGroup();

  useEffect(() => {
    group?.setViewport({
      view: () => scroller()?.getNativeScrollRef(),
      scrollBy: (distance) => scroller()?.scrollTo({ y: Math.max(0, offset.current + distance) }),
    });
    return () => group?.setViewport(null);
  }, [group, scroller]);

  return {
    scrollEventThrottle: 32,
    onScroll: (event) => {
      offset.current = event.nativeEvent.contentOffset.y;
    },
    // The body shrinks when the keyboard opens.
    onLayout: () => group?.revealFocused(),
  } satisfies ScrollViewProps;
}

export function ScrollBody({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const viewport = useFieldViewport(useCallback(() => scroller.current, []));
  return (
    <ScrollView
      {...BEHAVIOUR}
      {...viewport}
      ref={scroller}
      // Lets a keyboard scroll a page that holds no control.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={useContentStyle()}
    >
      {children}
    </ScrollView>
  );
}

/** A virtualised list with the page's insets, for `<Page scroll={false}>` and tall sheets. */
export function PageList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      {...BEHAVIOUR}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      windowSize={7}
      {...props}
      contentContainerStyle={[useContentStyle(), styles.list, props.contentContainerStyle]}
    />
  );
}

/** A PageList with fields in its header or footer. */
export function FormList<Item>(props: FlatListProps<Item>) {
  const list = useRef<FlatList<Item>>(null);
  // A list's scroll responder is its ScrollView, though React Native types it as an element.
  const scroller = useCallback(
    () => list.current?.getScrollResponder() as unknown as ScrollView | undefined,
    [],
  );
  // Clipping would take the focus from a field that scrolls out of view.
  return (
    <PageList {...props} {...useFieldViewport(scroller)} ref={list} removeClippedSubviews={false} />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  content: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.sm },
  list: { gap: SPACE.gap },
});

export const columnStyle = styles.column;

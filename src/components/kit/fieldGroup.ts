// The fields of one page or sheet: which one Next leads to, and keeping the focused one in view.
import { createContext, useContext, type RefObject } from 'react';
import { Platform, type HostInstance, type TextInput } from 'react-native';

import { SPACE } from '@/theme';

type FieldRef = RefObject<TextInput | null>;
type Measurable = Pick<HostInstance, 'measureInWindow'>;

/** The scrolling part of a page or sheet. */
export interface Viewport {
  view: () => Measurable | null | undefined;
  scrollBy: (distance: number) => void;
}

/** Room kept for the label above a field and for its error below. */
const CLEARANCE = SPACE.xl;

function measure(view: Measurable) {
  return new Promise<{ x: number; top: number; bottom: number }>((resolve) => {
    view.measureInWindow((x, top, _width, height) => resolve({ x, top, bottom: top + height }));
  });
}

export function createFieldGroup() {
  const fields = new Set<FieldRef>();
  let viewport: Viewport | null = null;
  const mounted = () => [...fields].flatMap((field) => field.current ?? []);

  return {
    join(field: FieldRef) {
      fields.add(field);
      return () => void fields.delete(field);
    },

    setViewport(next: Viewport | null) {
      viewport = next;
    },

    /** Goes by position on screen, since fields come and go in any order. The last one closes the keyboard. */
    async focusAfter(field: FieldRef) {
      const placed = await Promise.all(
        mounted().map(async (input) => ({ input, ...(await measure(input)) })),
      );
      placed.sort((a, b) => (a.top < b.bottom && b.top < a.bottom ? a.x - b.x : a.top - b.top));
      const next = placed[placed.findIndex(({ input }) => input === field.current) + 1];
      if (next) next.input.focus();
      else field.current?.blur();
    },

    async revealFocused() {
      // A browser does this by itself.
      if (Platform.OS === 'web') return;
      const input = mounted().find((each) => each.isFocused());
      const view = viewport?.view();
      if (!input || !view) return;
      const [field, visible] = await Promise.all([measure(input), measure(view)]);
      const hiddenBelow = field.bottom + CLEARANCE - visible.bottom;
      const roomAbove = field.top - CLEARANCE - visible.top;
      if (hiddenBelow > 0) viewport?.scrollBy(hiddenBelow);
      else if (roomAbove < 0) viewport?.scrollBy(roomAbove);
    },
  };
}

export const FieldGroupContext = createContext<ReturnType<typeof createFieldGroup> | null>(null);

export function useFieldGroup() {
  return useContext(FieldGroupContext);
}

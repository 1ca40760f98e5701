// Asks before unsaved typing is lost to Back, a swipe, or a closed browser tab.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { ask } from '@/stores/prompts';

export const confirmDiscard = () =>
  ask({
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });

/** Returns a function to call after a save, so that the navigation that follows is not questioned. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const leave = allowed.current || (await confirmDiscard());
    if (leave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty) return;
    allowed.current = false;
    if (Platform.OS !== 'web') return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [dirty]);

  return useCallback(() => {
    allowed.current = true;
  }, []);
}

// Shows the open question and the passing message. The app has one host and each open sheet
// another; only the topmost draws, because iOS presents a modal only from the modal in front.
import { useEffect, useId } from 'react';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { answerQuestion, usePrompts, type Question } from '@/stores/prompts';
import { RADIUS, SPACE, useColors } from '@/theme';

import { Action } from './Action';
import { Stack } from './layout';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { Txt } from './Txt';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

export function PromptHost() {
  const id = useId();
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  const question = usePrompts(({ questions }) => questions[0]);
  const toastText = usePrompts((prompts) => prompts.toastText);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!topmost) return null;
  return (
    <>
      {toastText ? <Toast text={toastText} /> : null}
      {question ? <QuestionDialog question={question} /> : null}
    </>
  );
}

function QuestionDialog({ question }: { question: Question }) {
  const decline = () => answerQuestion(false);
  return (
    <Overlay label={question.title} onDismiss={decline} style={styles.centred}>
      <Panel style={styles.dialog} testID="question">
        <Txt variant="heading" role="heading" aria-level={2}>
          {question.title}
        </Txt>
        <ScrollView tabIndex={Platform.OS === 'web' ? 0 : undefined}>
          <Txt tone="secondary">{question.message}</Txt>
        </ScrollView>
        <Stack gap={SPACE.sm} style={styles.answers}>
          <Action
            kind={question.danger ? 'danger' : 'main'}
            label={question.confirm}
            onPress={() => answerQuestion(true)}
          />
          <Action kind="secondary" label={question.cancel ?? 'Cancel'} onPress={decline} />
        </Stack>
      </Panel>
    </Overlay>
  );
}

/** Clears a tab bar or a pinned button. */
const TOAST_LIFT = 88;

function Toast({ text }: { text: string }) {
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + TOAST_LIFT;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View style={[styles.toastLane, { bottom }]}>
      <View role="status" style={[styles.toast, { backgroundColor: colors.text }]} testID="toast">
        <Txt variant="strong" align="center" style={{ color: colors.page }}>
          {text}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
  dialog: { width: '100%', maxWidth: 380, maxHeight: '85%', padding: SPACE.lg },
  answers: { marginTop: SPACE.gap },
  toastLane: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 420,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
});

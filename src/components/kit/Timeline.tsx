// Statuses as a vertical line of dots.
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useColors, type Tone } from '@/theme';

import { Grow, Row } from './layout';
import { RowHint } from './rows';
import { Txt } from './Txt';

const STATES = {
  done: { tone: 'green', spoken: 'done' },
  current: { tone: 'blue', spoken: 'current step' },
  ahead: { tone: 'muted', spoken: 'not yet' },
  stopped: { tone: 'danger', spoken: 'ended here' },
} satisfies Record<string, { tone: Tone; spoken: string }>;

export interface TimelineStep {
  label: string;
  detail?: string;
  state: keyof typeof STATES;
}

export function Timeline({ steps, testID }: { steps: readonly TimelineStep[]; testID?: string }) {
  const colors = useColors();
  return (
    <View role="list" testID={testID}>
      {steps.map(({ label, detail, state }, index) => {
        const ahead = state === 'ahead';
        const ink = colors[STATES[state].tone];
        const last = index === steps.length - 1;
        const spoken = [label, STATES[state].spoken, detail].filter(Boolean).join(', ');
        return (
          <Row key={label} role="listitem" accessible aria-label={spoken} align="stretch">
            <View style={styles.track}>
              <View
                style={[
                  styles.dot,
                  { borderColor: ahead ? colors.border : ink },
                  !ahead && { backgroundColor: ink },
                ]}
              />
              {last ? null : (
                <View
                  style={[
                    styles.line,
                    { backgroundColor: state === 'done' ? ink : colors.hairline },
                  ]}
                />
              )}
            </View>
            <Grow style={!last && styles.spaced}>
              <Txt variant={ahead ? 'body' : 'strong'} tone={ahead ? 'secondary' : 'text'}>
                {label}
              </Txt>
              <RowHint text={detail} />
            </Grow>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'center', gap: SPACE.xs, paddingTop: 6 },
  dot: { width: 12, height: 12, borderRadius: RADIUS.round, borderWidth: 1.5 },
  line: { flex: 1, width: 2, marginBottom: -2 },
  spaced: { paddingBottom: SPACE.md },
});

// Chooses a part's edged sides, beside a picture of the result.
import { StyleSheet } from 'react-native';

import { Grow, Row, Stack, Tap, Txt } from '@/components/kit';
import { RADIUS, SPACE, useColors } from '@/theme';
import { EDGES, type Edge } from '@core/records';

import { EdgePicture } from './EdgePicture';

const LABELS: Record<Edge, string> = {
  L1: 'L1 front',
  L2: 'L2 back',
  W1: 'W1 end',
  W2: 'W2 end',
};

interface Props {
  value: string;
  onChange: (edges: string) => void;
}

export function EdgesField({ value, onChange }: Props) {
  const colors = useColors();
  const toggle = (edge: Edge) =>
    onChange(EDGES.filter((one) => value.includes(one) !== (one === edge)).join(','));
  return (
    <Stack gap={SPACE.xs} role="group" aria-label="Edged sides">
      <Txt variant="label">Edged sides</Txt>
      <Row gap={SPACE.md}>
        <Grow>
          <Row gap={SPACE.sm} wrap>
            {EDGES.map((edge) => {
              const edged = value.includes(edge);
              const backgroundColor = edged ? colors.text : colors.well;
              return (
                <Tap
                  key={edge}
                  role="checkbox"
                  aria-checked={edged}
                  onPress={() => toggle(edge)}
                  style={[styles.side, { backgroundColor, borderColor: colors.border }]}
                >
                  <Txt variant="label" style={edged && { color: colors.page }}>
                    {LABELS[edge]}
                  </Txt>
                </Tap>
              );
            })}
          </Row>
        </Grow>
        <EdgePicture edges={value} large />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  side: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});

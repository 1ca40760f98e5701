// Problems, grouped by what they stop, the gravest first.
import { useState } from 'react';

import { Notice, Stack, Txt } from '@/components/kit';
import { SPACE, type Tone } from '@/theme';
import { PROBLEM_EFFECTS, type Problem, type ProblemEffect } from '@core/records';

const SHOWN_AT_FIRST = 3;

const GROUPS: { effect: ProblemEffect; title: string; tone: Tone }[] = [
  { effect: 'blocks_save', title: 'Cannot be built', tone: 'danger' },
  { effect: 'blocks_send', title: 'The price is incomplete', tone: 'danger' },
  { effect: 'warns', title: 'Check', tone: 'amber' },
  { effect: 'not_priced', title: 'Not priced', tone: 'blue' },
];

export function ProblemList({ problems }: { problems: readonly Problem[] }) {
  const [opened, setOpened] = useState<ProblemEffect | null>(null);
  if (problems.length === 0) return null;
  return (
    <Stack gap={SPACE.sm} testID="problems">
      {GROUPS.map(({ effect, title, tone }) => {
        const all = problems.filter(({ code }) => PROBLEM_EFFECTS[code] === effect);
        const [first, ...rest] = opened === effect ? all : all.slice(0, SHOWN_AT_FIRST);
        if (!first) return null;
        const more = { label: `Show all ${all.length}`, onPress: () => setOpened(effect) };
        const action = all.length > rest.length + 1 ? more : undefined;
        return (
          <Notice key={effect} tone={tone} title={title} message={first.message} action={action}>
            {rest.map(({ message }, index) => (
              <Txt key={index} variant="small" style={{ marginTop: SPACE.xs }}>
                {message}
              </Txt>
            ))}
          </Notice>
        );
      })}
    </Stack>
  );
}

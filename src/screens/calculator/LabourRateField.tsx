// Sets a missing labour rate without leaving the calculator.
import { useState } from 'react';

import { Action, Field, Panel } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { setLabourRate } from '@/stores/projects';
import { typedMoney } from '@core/numbers';
import { minorField, type Project } from '@core/records';

export function LabourRateField({ project }: { project: Project }) {
  const [text, setText] = useState('');
  const { run, busy, error } = useTask(() => {
    const rate = typedMoney(minorField, project.currency).safeParse(text);
    if (!rate.success) throw new Error(rate.error.issues[0]?.message);
    return setLabourRate(project, rate.data);
  });
  return (
    <Panel>
      <Field
        label="Your labour rate"
        unit={`${project.currency} / h`}
        keypad="decimal"
        value={text}
        onChangeText={setText}
        error={error ?? undefined}
        onSubmitEditing={() => run()}
      />
      <Action kind="secondary" compact label="Set rate" busy={busy} onPress={() => run()} />
    </Panel>
  );
}

// The path through a job, Items → Parts → Proposal, with the current step marked.
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Row, Tap, Txt } from '@/components/kit';
import { SPACE, TOUCH, useColors } from '@/theme';

const ROUTES = { Items: 'Project', Parts: 'Parts', Proposal: 'Proposal' } as const;
type Step = keyof typeof ROUTES;
const STEPS = Object.keys(ROUTES) as Step[];

interface Props {
  /** Absent while the project is not stored yet. */
  projectId?: string;
  current: Step;
}

export function StepBar({ projectId, current }: Props) {
  const navigation = useNavigation();
  const colors = useColors();
  const reached = STEPS.indexOf(current);
  const open = (step: Step) => {
    const move = STEPS.indexOf(step) > reached ? StackActions.push : StackActions.popTo;
    if (step !== current) navigation.dispatch(move(ROUTES[step], { projectId }));
  };
  return (
    <Row gap={SPACE.sm}>
      {STEPS.map((step, index) => (
        <Tap
          key={step}
          label={`Step ${index + 1}: ${step}`}
          aria-current={step === current ? 'step' : undefined}
          accessibilityState={{ selected: step === current }}
          disabled={!projectId}
          onPress={() => open(step)}
          testID={`step-${step.toLowerCase()}`}
          style={[styles.step, { borderColor: index <= reached ? colors.text : colors.raised }]}
        >
          <Txt variant="label" tone={step === current ? 'text' : 'secondary'} numberOfLines={1}>
            {`${index + 1}  ${step}`}
          </Txt>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, minHeight: TOUCH, justifyContent: 'center', borderBottomWidth: 2 },
});

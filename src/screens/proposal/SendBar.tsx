// The screen's main action: Send for a draft, Share again from then on.
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { Action, Notice, Stack, Txt } from '@/components/kit';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useTask } from '@/hooks/useTask';
import { OfflineError } from '@/services/api';
import { useOnline } from '@/stores/connection';
import { shareProposal } from '@/stores/proposalFiles';
import { obstacleTo } from '@/stores/sendChecks';
import { sendProposal, type SendStep } from '@/stores/sending';
import { useSendInDoubt } from '@/stores/sendOutcome';
import { SPACE } from '@/theme';
import { formatMoney } from '@core/money';
import type { Proposal, Snapshot } from '@core/records';

const STEP_LABELS: Record<SendStep, string> = {
  checking: 'Checking prices…',
  laying_out: 'Counting sheets…',
  printing: 'Making the PDF…',
  storing: 'Sending…',
};

interface Props {
  snapshot: Snapshot;
  proposal: Proposal | null | undefined;
}

export function SendBar({ snapshot, proposal }: Props) {
  const { project, estimate } = snapshot;
  const online = useOnline();
  const inDoubt = useSendInDoubt(project.id);
  const [step, setStep] = useState<SendStep>('checking');
  const task = useTask(async () => {
    try {
      if (proposal) await shareProposal(proposal);
      else await sendProposal(project.id, estimate.grossMinor, setStep);
    } catch (error) {
      // A draft says that it is offline below, for as long as it is.
      if (proposal || !(error instanceof OfflineError)) throw error;
    }
  });
  const failure = task.error ? <Notice tone="danger" message={task.error} /> : null;

  if (proposal) {
    return (
      <Stack gap={SPACE.sm}>
        {failure}
        <Action label="Share again" icon={Share} busy={task.busy} onPress={task.run} />
      </Stack>
    );
  }
  const obstacle = inDoubt ? null : obstacleTo(snapshot);
  return (
    <Stack gap={SPACE.sm}>
      <OfflineNotice detail="sending needs a connection" />
      {inDoubt && !task.busy ? (
        <Notice
          tone="amber"
          title="The proposal may have been sent"
          message={`No reply came. ${online ? 'Tap' : 'Connect and tap'} Send to find out: it never makes a second one.`}
        />
      ) : null}
      {obstacle ? <Notice tone="danger" message={obstacle} /> : failure}
      {estimate.provisional ? (
        <Txt variant="small" tone="secondary" align="center">
          The total is provisional until the sheets are counted.
        </Txt>
      ) : null}
      <Action
        label={task.busy ? STEP_LABELS[step] : 'Send'}
        amount={formatMoney(estimate.grossMinor, project.currency)}
        icon={Send}
        busy={task.busy}
        onPress={task.run}
        testID="send-proposal"
      />
    </Stack>
  );
}

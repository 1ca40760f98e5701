// The last step of a job: see the proposal as the client will, and send it.
import { useMemo } from 'react';

import { Blank, Notice, Page, Pulse } from '@/components/kit';
import { ProblemList } from '@/components/project/ProblemList';
import { ProjectStatusBadge } from '@/components/project/ProjectStatusBadge';
import { StepBar } from '@/components/project/StepBar';
import { useProjectView } from '@/hooks/useProjectView';
import { useRecords } from '@/stores/records';
import { today } from '@/stores/sending';
import { formatMoment } from '@/utils/dates';
import { allProblems } from '@core/costing';
import { snapshotOf, wasSent } from '@core/projects';

import { DraftSettings } from './proposal/DraftSettings';
import { Preview } from './proposal/Preview';
import { Revisions } from './proposal/Revisions';
import { SendBar } from './proposal/SendBar';
import type { ScreenProps } from './routes';

export function ProposalScreen({ navigation, route }: ScreenProps<'Proposal'>) {
  const { projectId } = route.params;
  const view = useProjectView(projectId);
  const profile = useRecords((records) => records.profile);
  const photos = useRecords((records) => records.photosByProject.get(projectId));
  const loading = useRecords((records) => records.loading);
  const issuedOn = today();

  const snapshot = useMemo(() => {
    if (view?.proposal) return view.proposal.snapshot;
    if (view?.project.status !== 'draft' || view.items.length === 0 || !profile) return null;
    return snapshotOf({ ...view, profile, photos: photos ?? [] }, '', issuedOn);
  }, [view, profile, photos, issuedOn]);

  if (!view) {
    return (
      <Page title="Proposal">
        {loading ? (
          <Pulse height={420} />
        ) : (
          <Blank title="No such project" message="It may have been deleted on another device." />
        )}
      </Page>
    );
  }

  const { project, proposal } = view;
  let body;
  if (proposal) {
    body = (
      <>
        <Notice
          tone="green"
          title={`Proposal ${proposal.number}, sent ${formatMoment(proposal.sentAt)}`}
          message="It stays as it was sent. Editing the project starts a new revision."
        />
        <Preview snapshot={proposal.snapshot} />
      </>
    );
  } else if (snapshot) {
    body = (
      <>
        <ProblemList problems={allProblems(view.estimate, view.items)} />
        <Preview snapshot={snapshot} />
        <DraftSettings snapshot={snapshot} />
      </>
    );
  } else if (project.status === 'draft') {
    const addItem = () => navigation.navigate('Calculator', { projectId });
    body = (
      <Blank
        title="Nothing to propose yet"
        message="Add an item, and its drawing and price appear here as your client will see them."
        action={{ label: 'Add an item', onPress: addItem }}
      />
    );
  } else if (!wasSent(project)) {
    body = <Blank title="No proposal" message="This project was cancelled before one was sent." />;
  } else {
    body = <Pulse height={420} />;
  }

  return (
    <Page
      title="Proposal"
      subtitle={project.name}
      actions={<ProjectStatusBadge status={project.status} />}
      header={<StepBar projectId={projectId} current="Proposal" />}
      footer={snapshot ? <SendBar snapshot={snapshot} proposal={proposal} /> : undefined}
      testID="proposal-screen"
    >
      {body}
      <Revisions project={project} />
    </Page>
  );
}

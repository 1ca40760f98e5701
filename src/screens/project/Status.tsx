// Where a project stands: the move that comes next, its timeline, and the ways to end it.
import { Action, Notice, Panel, Section, Stack, Timeline } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { deleteProject, moveProject } from '@/stores/projects';
import { ask } from '@/stores/prompts';
import { nextStatuses, STATUS_LABELS, wasSent } from '@core/projects';
import type { Project, ProjectStatus } from '@core/records';

import { projectLifeSteps } from '../orders/timelines';
import { useAppNavigation } from '../routes';

/** Heads a project that is no longer a draft. */
export function NextMove({ project, newer }: { project: Project; newer?: Project }) {
  const navigation = useAppNavigation();
  const next = nextStatuses(project.status).find((status) => status !== 'cancelled');
  const move = useTask((status: ProjectStatus) => moveProject(project.id, status));
  return (
    <Stack>
      {newer ? (
        <Notice
          message="There is a newer revision. Changes to items or the price go there."
          action={{
            label: `Open revision ${newer.revision}`,
            onPress: () => navigation.setParams({ projectId: newer.id }),
          }}
        />
      ) : (
        <Notice message="Changing an item or the price starts a new revision. This one stays as it is." />
      )}
      {next ? (
        <Action
          kind="secondary"
          label={`Mark as ${STATUS_LABELS[next].toLowerCase()}`}
          busy={move.busy}
          onPress={() => move.run(next)}
        />
      ) : null}
      {move.error ? <Notice tone="danger" message={move.error} /> : null}
    </Stack>
  );
}

export function Status({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const cancel = useTask(async () => {
    const agreed = await ask({
      title: 'Cancel this project?',
      message: 'It stays in your Workshop as cancelled. To take it up again, edit it.',
      confirm: 'Cancel project',
      cancel: 'Keep it',
      danger: true,
    });
    if (agreed) await moveProject(project.id, 'cancelled');
  });
  const remove = useTask(async () => {
    const agreed = await ask({
      title: `Delete “${project.name}”?`,
      message: project.revisionOf
        ? `Revision ${project.revision} goes for good. Earlier revisions stay.`
        : 'Its items and photos go too. This cannot be undone.',
      confirm: 'Delete',
      danger: true,
    });
    if (!agreed) return;
    await deleteProject(project.id);
    navigation.popTo('Tabs', { screen: 'Workshop' });
  });
  const error = cancel.error ?? remove.error;

  return (
    <Section title="Status">
      <Panel>
        <Timeline steps={projectLifeSteps(project)} testID="project-timeline" />
      </Panel>
      {error ? <Notice tone="danger" message={error} /> : null}
      {nextStatuses(project.status).includes('cancelled') ? (
        <Action kind="secondary" label="Cancel project" onPress={cancel.run} />
      ) : null}
      {wasSent(project) ? null : (
        <Action kind="danger" label="Delete project" onPress={remove.run} />
      )}
    </Section>
  );
}

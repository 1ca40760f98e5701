// The first step of a job: who it is for, its items and its price.
import Plus from 'lucide-react-native/icons/plus';

import { Action, Blank, Notice, Page, Pulse } from '@/components/kit';
import { ProjectStatusBadge } from '@/components/project/ProjectStatusBadge';
import { StepBar } from '@/components/project/StepBar';
import { useTask } from '@/hooks/useTask';
import { useRecords } from '@/stores/records';

import { NextStep } from './project/NextStep';
import { ProjectBody } from './project/ProjectBody';
import { UNNAMED, useProjectEditor } from './project/useProjectEditor';
import type { ScreenProps } from './routes';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>) {
  const routeId = route.params?.projectId;
  const editor = useProjectEditor(routeId);
  const arriving = useRecords(({ loading, projects }) => loading || projects.has(routeId ?? ''));
  const addItem = useTask(async () => {
    if (!editor) return;
    await editor.keep();
    const projectId = editor.newer?.id ?? editor.projectId;
    editor.follow(projectId);
    navigation.navigate('Calculator', { projectId });
  });

  if (!editor) {
    return (
      <Page title="Project">
        {arriving ? (
          <Pulse height={420} />
        ) : (
          <Blank title="No such project" message="It may have been deleted on another device." />
        )}
      </Page>
    );
  }

  const { view } = editor;
  const revision = view && view.revisions.length > 1 ? view.project.revision : null;
  return (
    <Page
      title={revision ? `Revision ${revision}` : 'Project'}
      subtitle={view?.project.name ?? UNNAMED}
      actions={<ProjectStatusBadge status={view?.project.status ?? 'draft'} />}
      header={<StepBar projectId={view?.project.id} current="Items" />}
      footer={
        <>
          {addItem.error ? <Notice tone="danger" message={addItem.error} /> : null}
          {view?.items.length ? (
            <NextStep view={view} />
          ) : (
            <Action label="Add item" icon={Plus} onPress={addItem.run} testID="project-next" />
          )}
        </>
      }
      scroll={false}
      testID="project-screen"
    >
      <ProjectBody editor={editor} onAddItem={addItem.run} />
    </Page>
  );
}

// A project's cover, description and photos, with Publish, Save or Share as the next step.
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Action, Field, Notice, Page } from '@/components/kit';
import { ProjectPhotos } from '@/components/photos/ProjectPhotos';
import { StoredImage } from '@/components/photos/StoredImage';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { usePhotosOf } from '@/stores/photos';
import { sharePortfolio } from '@/stores/portfolio';
import { updateProject } from '@/stores/projects';
import { toast } from '@/stores/prompts';
import { RADIUS } from '@/theme';
import { typedText } from '@core/numbers';
import { projectSchema, type Project } from '@core/records';

const descriptionReader = typedText(projectSchema.shape.description);

interface Props {
  project: Project;
  onPublished: () => void;
}

export function EntryEditor({ project, onPublished }: Props) {
  const cover = usePhotosOf(project.id).find((photo) => photo.inPortfolio);
  // Null until something is typed, so that an edit from another device still shows.
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? project.description ?? '';
  const description = descriptionReader.safeParse(text);
  const dirty = description.data !== project.description;
  const allowLeave = useLeaveGuard(dirty);
  const { run, busy, error } = useTask((step: () => Promise<void>) => step());

  async function save(published: boolean, done: string) {
    if (!description.success) throw new Error('Correct the description first.');
    await updateProject(project.id, { description: description.data, published });
    setTyped((now) => (now === typed ? null : now));
    toast(done);
  }

  async function publish() {
    await save(true, 'Published to your portfolio');
    allowLeave();
    onPublished();
  }

  function nextStep() {
    if (!project.published && cover) return { label: 'Publish', step: publish };
    if (dirty) return { label: 'Save', step: () => save(project.published, 'Description saved') };
    if (!project.published)
      return { label: 'Add a photo to publish', step: publish, disabled: true };
    return { label: 'Share', icon: Share, step: () => sharePortfolio([project]) };
  }
  const { step, ...main } = nextStep();

  return (
    <Page
      title={project.name}
      subtitle={project.published ? 'Published in your portfolio' : 'Not in your portfolio yet'}
      footer={
        <>
          {error ? <Notice tone="danger" message={error} /> : null}
          <Action {...main} busy={busy} onPress={() => run(step)} />
        </>
      }
    >
      {cover ? <StoredImage url={cover.url} label="Cover photo" style={styles.cover} /> : null}
      <Field
        multiline
        numberOfLines={4}
        label="Description"
        placeholder="What you made, from what, and what sets it apart"
        hint="Anyone you share with sees this, the project’s name and its photos. Never the price or the client’s details."
        value={text}
        onChangeText={setTyped}
        error={description.error?.issues[0]?.message}
      />
      <ProjectPhotos projectId={project.id} use="portfolio" />
      {project.published ? (
        <Action
          kind="quiet"
          label="Remove from portfolio"
          onPress={() => run(() => save(false, 'Removed from your portfolio'))}
        />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADIUS.card },
});

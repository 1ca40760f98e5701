// A published project in the grid: its cover, name and the start of its description.
import { StyleSheet, View } from 'react-native';

import { Panel, Stack, Txt } from '@/components/kit';
import { StoredImage } from '@/components/photos/StoredImage';
import { SyncMark } from '@/components/sync/SyncMark';
import { usePhotosOf } from '@/stores/photos';
import { FONT, SPACE } from '@/theme';
import type { Project } from '@core/records';

interface Props {
  project: Project;
  onPress: () => void;
}

export function EntryTile({ project, onPress }: Props) {
  const cover = usePhotosOf(project.id).find((photo) => photo.inPortfolio);
  return (
    <View style={styles.half}>
      <Panel onPress={onPress} style={styles.card} testID="portfolio-tile">
        <StoredImage url={cover?.url} style={styles.cover} />
        <Stack gap={SPACE.xs} align="flex-start" style={styles.words}>
          <Txt variant="strong" numberOfLines={2} style={styles.name}>
            {project.name}
          </Txt>
          {project.description ? (
            <Txt variant="small" tone="secondary" numberOfLines={2}>
              {project.description}
            </Txt>
          ) : null}
          <SyncMark id={project.id} />
        </Stack>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { width: '50%', paddingHorizontal: SPACE.gap / 2 },
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 1, borderRadius: 0 },
  words: { padding: SPACE.gap },
  name: { fontFamily: FONT.title },
});

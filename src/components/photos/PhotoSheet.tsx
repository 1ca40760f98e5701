// One photo, large: where it shows, whether it comes first, and removing it.
import { StyleSheet } from 'react-native';

import { Action, BottomSheet, Notice, Panel, Rule, Toggle } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { markPhoto, putPhotoFirst } from '@/stores/photos';
import { ask } from '@/stores/prompts';
import { removeRecord } from '@/stores/records';
import type { PortfolioPhoto } from '@core/records';

import { StoredImage } from './StoredImage';

interface Props {
  photo: PortfolioPhoto;
  position: number;
  onClose: () => void;
}

export function PhotoSheet({ photo, position, onClose }: Props) {
  const { run, error } = useTask((change: () => Promise<void>) => change());
  const title = `Photo ${position}`;

  async function remove() {
    const message = 'It leaves this project and the portfolio. A sent proposal keeps its copy.';
    if (await ask({ title: 'Remove this photo?', message, confirm: 'Remove', danger: true })) {
      await removeRecord('portfolio-photos', photo.id);
    }
  }

  return (
    <BottomSheet open title={title} onClose={onClose}>
      <StoredImage url={photo.url} label={title} fit="contain" style={styles.photo} />
      {error ? <Notice tone="danger" message={error} /> : null}
      <Panel>
        <Toggle
          label="Show in the proposal"
          value={photo.inProposal}
          onChange={(on) => run(() => markPhoto(photo.id, 'inProposal', on))}
        />
        <Rule />
        <Toggle
          label="Show in the portfolio"
          value={photo.inPortfolio}
          onChange={(on) => run(() => markPhoto(photo.id, 'inPortfolio', on))}
        />
      </Panel>
      {position > 1 ? (
        <Action
          kind="secondary"
          label="Put first"
          onPress={() => run(() => putPhotoFirst(photo))}
        />
      ) : null}
      <Action kind="danger" label="Remove photo" onPress={() => run(remove)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 3 / 2 } });

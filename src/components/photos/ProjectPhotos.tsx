// A project's photos as tiles, seen from the proposal or the portfolio. A tap opens one.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section, Tap, Txt } from '@/components/kit';
import { SyncMark } from '@/components/sync/SyncMark';
import { addPhoto, usePhotosOf } from '@/stores/photos';
import { SPACE } from '@/theme';
import type { PortfolioPhoto } from '@core/records';

import { AddPhoto } from './AddPhoto';
import { PhotoSheet } from './PhotoSheet';
import { StoredImage } from './StoredImage';

const USES = {
  proposal: { mark: 'inProposal', hint: 'Photos added here stay out of your portfolio.' },
  portfolio: { mark: 'inPortfolio', hint: 'The first portfolio photo is the cover.' },
} as const;

function placesOf({ inProposal, inPortfolio }: PortfolioPhoto): string {
  if (inProposal) return inPortfolio ? 'In both' : 'Proposal only';
  return inPortfolio ? 'Portfolio only' : 'Not shown';
}

interface Props {
  projectId: string;
  use: keyof typeof USES;
}

export function ProjectPhotos({ projectId, use }: Props) {
  const { mark, hint } = USES[use];
  const photos = usePhotosOf(projectId);
  const [openId, setOpenId] = useState<string | null>(null);
  const openAt = photos.findIndex(({ id }) => id === openId);
  const open = photos[openAt];

  return (
    <Section title="Photos" hint={hint} testID="project-photos">
      {photos.length > 0 ? (
        <View style={styles.tiles}>
          {photos.map((photo, index) => (
            <Tap
              key={photo.id}
              label={`Photo ${index + 1}, ${placesOf(photo)}`}
              onPress={() => setOpenId(photo.id)}
              style={styles.tile}
            >
              <StoredImage url={photo.url} style={[styles.photo, !photo[mark] && styles.unused]} />
              <Txt variant="caption" tone={photo[mark] ? 'text' : 'secondary'}>
                {placesOf(photo)}
              </Txt>
              <SyncMark id={photo.id} />
            </Tap>
          ))}
        </View>
      ) : null}
      <AddPhoto onAdd={(url) => addPhoto(projectId, url, mark)} />
      {open ? (
        <PhotoSheet photo={open} position={openAt + 1} onClose={() => setOpenId(null)} />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  tile: { width: '33.33%', padding: SPACE.xs, gap: SPACE.xs },
  photo: { width: '100%', aspectRatio: 1 },
  unused: { opacity: 0.35 },
});

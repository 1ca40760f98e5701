// A part as a small rectangle, its length across, with the edged sides drawn heavy.
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme';
import { edgesOf } from '@core/detailing';

interface Props {
  edges: string;
  large?: boolean;
}

export function EdgePicture({ edges, large }: Props) {
  const colors = useColors();
  const band = [styles.edge, { backgroundColor: colors.blue }];
  return (
    <View
      role="img"
      aria-label={edges ? `Edged ${edges}` : 'No edging'}
      style={[
        large ? styles.large : styles.small,
        { backgroundColor: colors.raised, borderColor: colors.border },
      ]}
    >
      {edgesOf({ edges }).map((edge) => (
        <View key={edge} style={[band, SIDES[edge](large ? 5 : 3)]} />
      ))}
    </View>
  );
}

/** L1 faces front, so it is drawn nearest the reader. */
const SIDES = {
  L1: (height: number) => ({ left: -1, right: -1, bottom: -1, height }),
  L2: (height: number) => ({ left: -1, right: -1, top: -1, height }),
  W1: (width: number) => ({ top: -1, bottom: -1, left: -1, width }),
  W2: (width: number) => ({ top: -1, bottom: -1, right: -1, width }),
};

const styles = StyleSheet.create({
  small: { width: 30, height: 22, borderWidth: 1 },
  large: { width: 84, height: 60, borderWidth: 1 },
  edge: { position: 'absolute' },
});

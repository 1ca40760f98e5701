// A logo or photo by its URL, with a drawn stand-in while there is none to show.
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useImageUri } from '@/hooks/useImageUri';
import { RADIUS, useColors } from '@/theme';

interface Props {
  url: string | null | undefined;
  /** Without it, the picture is decoration to a screen reader. */
  label?: string;
  fit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

export function StoredImage({ url, label, fit = 'cover', style }: Props) {
  const colors = useColors();
  const uri = useImageUri(url);
  return (
    <View aria-hidden={!label} style={[styles.frame, { backgroundColor: colors.raised }, style]}>
      {uri ? (
        <Image source={{ uri }} aria-label={label} resizeMode={fit} style={styles.image} />
      ) : (
        <ImageIcon size={24} color={colors.secondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  image: { width: '100%', height: '100%' },
});

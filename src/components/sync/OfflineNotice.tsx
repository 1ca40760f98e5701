// The "You're offline" strip, for the screens that need a network: Catalog, checkout and sending.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { Row, Txt } from '@/components/kit';
import { useOnline } from '@/stores/connection';
import { RADIUS, SPACE, useColors } from '@/theme';

/** `detail` continues the sentence: "You're offline — prices as of 09:30". */
export function OfflineNotice({ detail }: { detail?: string }) {
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <Row
      role="alert"
      justify="center"
      gap={SPACE.sm}
      style={[styles.strip, { backgroundColor: colors.text }]}
      testID="offline-notice"
    >
      <WifiOff size={16} color={colors.page} />
      <Txt variant="label" style={[styles.words, { color: colors.page }]}>
        {detail ? `You're offline — ${detail}` : "You're offline"}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
  words: { flexShrink: 1 },
});

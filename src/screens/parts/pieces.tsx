// What the parts screens share: a row's mark, and the page for something that is not there.
import { StyleSheet, View } from 'react-native';

import { Blank, Page, Pulse, Txt } from '@/components/kit';
import { useRecords } from '@/stores/records';
import { RADIUS, SPACE, useColors } from '@/theme';

/** The short mark that is pencilled on a part and repeated in the layout. */
export function Mark({ text = '–' }: { text?: string }) {
  return (
    <View style={[styles.mark, { backgroundColor: useColors().tint.text }]}>
      <Txt variant="label">{text}</Txt>
    </View>
  );
}

export function MissingPage({ what }: { what: 'project' | 'item' }) {
  const loading = useRecords((records) => records.loading);
  return (
    <Page title="Parts">
      {loading ? (
        <Pulse height={420} />
      ) : (
        <Blank title={`No such ${what}`} message="It may have been deleted on another device." />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 36,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
});

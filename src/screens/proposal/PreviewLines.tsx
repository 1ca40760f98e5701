// The items, extras and totals on the preview's paper.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/components/drawing/DrawingView';
import { Grow, Row, Tap } from '@/components/kit';
import { SPACE } from '@/theme';
import { PAPER, PRINT_INKS } from '@core/documents/paper';
import type { Labelled, ProposalContent, ProposalLine } from '@core/documents/proposalContent';
import { counted } from '@core/numbers';

import { PaperText } from './PaperText';

const FIRST_LINES = 3;
const MORE_LINES = 20;
// Dimensions would be too small to read here, and the sizes stand beside the drawing.
const DRAWING = { width: 76, height: 76, dimensions: false };

function Line({ line }: { line: ProposalLine }) {
  return (
    <View style={styles.ruled}>
      <Row align="flex-start">
        <Grow>
          <PaperText variant="strong">{line.title}</PaperText>
        </Grow>
        <PaperText variant="strong">{line.amount}</PaperText>
      </Row>
      <Row align="flex-start" style={styles.below}>
        <View style={{ width: DRAWING.width }}>
          <DrawingView drawing={line.draw(DRAWING)} height={DRAWING.height} inks={PRINT_INKS} />
        </View>
        <Grow>
          <PaperText>{line.size}</PaperText>
          <PaperText>{[`Qty ${line.qty}`, line.features].filter(Boolean).join(' · ')}</PaperText>
          <PaperText variant="caption" ink="muted">
            {line.materials}
          </PaperText>
        </Grow>
      </Row>
    </View>
  );
}

function Sum({ label, value, variant }: Labelled & { variant?: 'strong' }) {
  return (
    <Row align="flex-start">
      <Grow>
        <PaperText variant={variant}>{label}</PaperText>
      </Grow>
      <PaperText variant={variant}>{value}</PaperText>
    </Row>
  );
}

export function PreviewLines({ content }: { content: ProposalContent }) {
  const { lines, extras, subtotals, total } = content;
  const [shown, setShown] = useState(FIRST_LINES);
  const more = Math.min(MORE_LINES, lines.length - shown);
  return (
    <View>
      {lines.slice(0, shown).map((line) => (
        <Line key={line.id} line={line} />
      ))}
      {more > 0 ? (
        <Tap onPress={() => setShown(shown + more)} style={styles.ruled}>
          <PaperText variant="strong" ink="accent" align="center">
            {`Show ${counted(more, 'more item')}`}
          </PaperText>
        </Tap>
      ) : null}
      {extras.map((extra, index) => (
        <View key={index} style={styles.ruled}>
          <Sum {...extra} variant="strong" />
        </View>
      ))}
      <View style={styles.subtotals}>
        {subtotals.map((sum) => (
          <Sum key={sum.label} {...sum} />
        ))}
      </View>
      <Row wrap justify="space-between" gap={SPACE.xs} style={styles.total}>
        <PaperText variant="strong">{total.label}</PaperText>
        <PaperText variant="amount" ink="accent" testID="proposal-total">
          {total.value}
        </PaperText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { paddingVertical: SPACE.gap, borderBottomWidth: 1, borderColor: PAPER.rule },
  below: { marginTop: SPACE.xs },
  subtotals: { paddingVertical: SPACE.sm },
  total: { padding: SPACE.gap, backgroundColor: PAPER.tint },
});

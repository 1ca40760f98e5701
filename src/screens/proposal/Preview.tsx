// The proposal on a sheet of paper: the PDF's words and drawings, set to be read on a phone.
import { Image, StyleSheet, View, type ImageProps } from 'react-native';

import { Row, Stack } from '@/components/kit';
import { useImageUri } from '@/hooks/useImageUri';
import { RADIUS, SPACE } from '@/theme';
import { PAPER } from '@core/documents/paper';
import { proposalContent } from '@core/documents/proposalContent';
import type { Snapshot } from '@core/records';

import { PaperText } from './PaperText';
import { PreviewLines } from './PreviewLines';

function Picture({ url, ...image }: { url: string } & Omit<ImageProps, 'source'>) {
  const uri = useImageUri(url);
  return uri ? <Image {...image} source={{ uri }} /> : <View style={image.style} />;
}

function Fact({ label, value, details }: { label: string; value: string; details?: string[] }) {
  return (
    <View>
      <PaperText variant="caption" ink="muted">
        {label}
      </PaperText>
      <PaperText variant="label">{value}</PaperText>
      <PaperText variant="caption" ink="secondary">
        {details?.join('\n')}
      </PaperText>
    </View>
  );
}

export function Preview({ snapshot }: { snapshot: Snapshot }) {
  const content = proposalContent(snapshot);
  const { client } = content;
  const { logoUrl } = snapshot.maker;
  return (
    <Stack gap={SPACE.md} style={styles.sheet} testID="proposal-preview">
      <Row align="flex-start">
        <View style={styles.maker}>
          <PaperText variant="strong">{content.maker}</PaperText>
          <PaperText variant="caption" ink="secondary">
            {content.makerDetails.join('\n')}
          </PaperText>
        </View>
        {logoUrl ? (
          <Picture url={logoUrl} alt="Logo" resizeMode="contain" style={styles.logo} />
        ) : null}
      </Row>
      <View>
        <PaperText variant="eyebrow" ink="accent">
          {`Proposal ${content.number}`}
        </PaperText>
        <PaperText variant="heading">{content.title}</PaperText>
      </View>
      <Stack gap={SPACE.sm} style={styles.facts}>
        {client ? <Fact label="Prepared for" value={client.name} details={client.details} /> : null}
        <Row wrap justify="space-between" gap={SPACE.sm}>
          {content.facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Row>
      </Stack>
      <PreviewLines content={content} />
      <PaperText variant="caption" ink="muted">
        {content.note}
      </PaperText>
      {content.terms ? (
        <View>
          <PaperText variant="label">Terms</PaperText>
          <PaperText variant="caption" ink="secondary">
            {content.terms}
          </PaperText>
        </View>
      ) : null}
      {snapshot.photoUrls.length > 0 ? (
        <Row wrap justify="space-between" gap={SPACE.xs}>
          {snapshot.photoUrls.map((url, index) => (
            <Picture key={index} url={url} alt={`Photo ${index + 1}`} style={styles.photo} />
          ))}
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sheet: {
    padding: SPACE.md,
    borderRadius: RADIUS.badge,
    backgroundColor: PAPER.sheet,
    boxShadow: '0 2px 12px rgba(28, 20, 16, 0.25)',
  },
  maker: { flex: 1 },
  logo: { width: 72, height: 48 },
  facts: { padding: SPACE.gap, marginBottom: -SPACE.gap, backgroundColor: PAPER.tint },
  photo: { width: '49%', aspectRatio: 4 / 3, backgroundColor: PAPER.tint },
});

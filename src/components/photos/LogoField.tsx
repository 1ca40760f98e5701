// The logo that heads every document: shown as on paper, chosen from the library, or removed.
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Action, Grow, IconAction, Panel, Row, Txt } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { saveProfile } from '@/stores/profile';
import { ask } from '@/stores/prompts';
import { useRecords } from '@/stores/records';
import { SPACE } from '@/theme';

import { IntakeNotices } from './IntakeNotices';
import { StoredImage } from './StoredImage';
import { useImageIntake } from './useImageIntake';

async function removeLogo() {
  const agreed = await ask({
    title: 'Remove your logo?',
    message: 'Proposals that were already sent keep it.',
    confirm: 'Remove',
    danger: true,
  });
  if (agreed) await saveProfile({ logoUrl: null });
}

export function LogoField() {
  const url = useRecords((records) => records.profile?.logoUrl);
  const intake = useImageIntake('logo', (logoUrl) => saveProfile({ logoUrl }));
  const removal = useTask(removeLogo);
  return (
    <Panel testID="logo-field">
      <Row>
        <StoredImage
          url={url}
          label="Your logo"
          fit="contain"
          style={[styles.logo, url ? styles.paper : null]}
        />
        <Grow style={styles.words}>
          <Action
            kind="quiet"
            label={url ? 'Change logo' : 'Add logo'}
            busy={intake.busy}
            onPress={() => intake.take('library')}
          />
          <Txt variant="small" tone="secondary" style={styles.hint}>
            Heads your documents
          </Txt>
        </Grow>
        {url ? (
          <IconAction icon={Trash} label="Remove logo" tone="secondary" onPress={removal.run} />
        ) : null}
      </Row>
      <IntakeNotices denied={intake.denied} error={intake.error ?? removal.error} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  logo: { width: 72, height: 56, padding: SPACE.xs },
  paper: { backgroundColor: 'white' },
  words: { alignItems: 'flex-start', marginTop: -SPACE.sm },
  hint: { marginTop: -SPACE.sm, marginLeft: SPACE.xs },
});

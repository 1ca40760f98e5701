// The buttons that share the workshop's PDF and CSV, for a project or for one of its items.
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet } from 'react-native';

import { Action, Notice, Row, Stack } from '@/components/kit';
import type { ProjectView } from '@/hooks/useProjectView';
import { useTask } from '@/hooks/useTask';
import { savePicture } from '@/services/photoLibrary';
import { sharePartsCsv, shareWorkshopPdf } from '@/stores/workshopFiles';
import { SPACE } from '@/theme';

import { SaveDrawing } from './SaveDrawing';

interface Props {
  view: ProjectView;
  /** Without it the whole project is exported. */
  itemId?: string;
}

export function ExportActions({ view, itemId }: Props) {
  const pdf = useTask(() => shareWorkshopPdf(view, itemId));
  const csv = useTask(() => sharePartsCsv(view, itemId));
  const item = view.items.find(({ id }) => id === itemId);
  const error = pdf.error ?? csv.error;

  // A phone shows one share sheet at a time.
  const buttonOf = (task: typeof pdf, other: typeof pdf) => ({
    kind: 'secondary' as const,
    style: styles.button,
    busy: task.busy,
    disabled: other.busy || view.items.length === 0,
    onPress: () => {
      other.clearError();
      void task.run();
    },
  });

  return (
    <Stack gap={SPACE.sm}>
      <Row gap={SPACE.sm} wrap>
        <Action label="Workshop PDF" icon={FileText} {...buttonOf(pdf, csv)} />
        <Action label="CSV" icon={FileSpreadsheet} {...buttonOf(csv, pdf)} />
      </Row>
      {item && savePicture ? (
        <SaveDrawing item={item} catalog={view.catalog} savePicture={savePicture} />
      ) : null}
      {error ? <Notice tone="danger" title="The file was not shared" message={error} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

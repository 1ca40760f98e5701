// The project's name, client and notes. They set no price, so a project of any status takes them.
import Pencil from 'lucide-react-native/icons/pencil';

import { Action, Grow, PickerField, Row, Stack, Txt } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { SPACE } from '@/theme';
import { typedText } from '@core/numbers';
import { projectSchema } from '@core/records';

import { contactsOf } from './ClientPicker';
import { SavedField } from './SavedField';
import type { ProjectEditor } from './useProjectEditor';

const typedNotes = typedText(projectSchema.shape.notes);

/** Text still in a field belongs to the revision it was typed in, when the page moves to another. */
const fieldKey = (view: ProjectEditor['view']) => view?.project.revision ?? 1;

interface Props {
  editor: ProjectEditor;
  onPickClient: () => void;
  onEditClient: () => void;
}

export function Details({ editor: { view, keep }, onPickClient, onEditClient }: Props) {
  const clear = useTask(() => keep({ clientId: null }));
  return (
    <Stack>
      <SavedField
        key={fieldKey(view)}
        label="Project name"
        placeholder="Kitchen, hallway wardrobe…"
        autoFocus={!view}
        stored={view?.project.name ?? ''}
        schema={projectSchema.shape.name}
        save={(name) => keep({ name })}
      />
      <Stack gap={0}>
        <PickerField
          label="Client"
          placeholder="Pick or add"
          value={view?.client?.name}
          error={clear.error ?? undefined}
          onPress={onPickClient}
          onClear={clear.run}
        />
        {view?.client ? (
          <Row gap={SPACE.sm}>
            <Grow>
              <Txt variant="small" tone="secondary" numberOfLines={2} selectable>
                {contactsOf(view.client) || 'No phone or e-mail'}
              </Txt>
            </Grow>
            <Action
              kind="quiet"
              icon={Pencil}
              label="Edit"
              spokenLabel="Edit client"
              onPress={onEditClient}
            />
          </Row>
        ) : null}
      </Stack>
    </Stack>
  );
}

export function Notes({ editor: { view, keep } }: { editor: ProjectEditor }) {
  return (
    <SavedField
      key={fieldKey(view)}
      multiline
      label="Notes"
      placeholder="Access, sockets, uneven walls…"
      hint="For you only. The client does not see them."
      stored={view?.project.notes ?? ''}
      schema={typedNotes}
      save={(notes) => keep({ notes })}
    />
  );
}

// What the maker can still set on a proposal before it is sent.
import { useState } from 'react';

import { DateField, LinkRow, Panel, Rule, Section } from '@/components/kit';
import { LogoField } from '@/components/photos/LogoField';
import { ProjectPhotos } from '@/components/photos/ProjectPhotos';
import { useTask } from '@/hooks/useTask';
import { updateProject } from '@/stores/projects';
import type { Snapshot } from '@core/records';

import { useAppNavigation } from '../routes';
import { TermsSheet } from './TermsSheet';

export function DraftSettings({ snapshot }: { snapshot: Snapshot }) {
  const { project, maker, terms, issuedOn, validUntil } = snapshot;
  const navigation = useAppNavigation();
  const [editingTerms, setEditingTerms] = useState(false);
  const validity = useTask((day: string) => updateProject(project.id, { validUntil: day }));

  return (
    <>
      <Section title="Details">
        <DateField
          label="Valid until"
          value={validUntil}
          min={issuedOn}
          onChange={validity.run}
          error={validity.error ?? undefined}
        />
        <Panel>
          <LinkRow
            label="Terms"
            hint={terms ? undefined : 'None yet'}
            value={terms?.replace(/\s+/g, ' ')}
            onPress={() => setEditingTerms(true)}
          />
          <Rule />
          <LinkRow
            label="Your address and contacts"
            hint={maker.address || maker.phone || maker.email ? undefined : 'None yet'}
            onPress={() => navigation.navigate('ProfileEdit')}
          />
        </Panel>
        <LogoField />
      </Section>
      <ProjectPhotos projectId={project.id} use="proposal" />
      {editingTerms ? (
        <TermsSheet
          terms={terms ?? ''}
          onSave={(text) => updateProject(project.id, { terms: text })}
          onClose={() => setEditingTerms(false)}
        />
      ) : null}
    </>
  );
}

// Edits one part of the profile: business details, pricing or cutting.
import type { Profile } from '@core/records';

import { Action, Notice, Page } from '@/components/kit';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { toast } from '@/stores/prompts';
import { useRecords } from '@/stores/records';

import { PROFILE_PARTS } from './profile/profileParts';
import { saveProfile } from '@/stores/profile';
import { textsOf, useProfileForm } from './profile/useProfileForm';
import type { ScreenProps } from './routes';

export function ProfileEditScreen({ navigation, route }: ScreenProps<'ProfileEdit'>) {
  const profile = useRecords((records) => records.profile);
  // The part comes from the address bar in a browser, where it can be anything.
  const { title, subtitle, fields, Controls } =
    PROFILE_PARTS[route.params?.part ?? 'business'] ?? PROFILE_PARTS.business;
  const form = useProfileForm(fields, profile ? textsOf(profile) : {});
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const save = useTask(async (changes: Partial<Profile>) => {
    await saveProfile(changes);
    toast('Saved');
    allowLeave();
    navigation.goBack();
  });
  if (!profile) return null;

  return (
    <Page
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {save.error ? <Notice tone="danger" message={save.error} /> : null}
          <Action
            label="Save"
            busy={save.busy}
            onPress={form.handleSubmit(save.run)}
            testID="save-profile"
          />
        </>
      }
    >
      <Controls form={form} profile={profile} />
    </Page>
  );
}

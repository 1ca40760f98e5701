// Why a picture was not added: a refused permission, with the way to allow it, or a failure.
import { useState } from 'react';

import { Notice, Txt } from '@/components/kit';
import type { PhotoSource } from '@/services/photoRules';
import { photoDevice } from '@/services/photos';

const NAMES = { library: 'photo library', camera: 'camera' };
const BROWSER_STEPS =
  'Select the icon to the left of the address, open Site settings or Permissions, and set Camera to Allow.';
const PHONE_STEPS = 'Open your phone’s Settings, find this app, and allow Photos or Camera.';

interface Props {
  denied: readonly PhotoSource[];
  error: string | null;
}

export function IntakeNotices({ denied, error }: Props) {
  const [stepsShown, setStepsShown] = useState(false);
  const { openSettings } = photoDevice;
  const showSteps = () => setStepsShown(true);
  const link = openSettings
    ? { label: 'Open settings', onPress: () => void openSettings().catch(showSteps) }
    : { label: 'How to allow it in settings', onPress: showSteps };
  const names = denied.map((source) => NAMES[source]).join(' and ');
  return (
    <>
      {names ? (
        <Notice
          tone="amber"
          title={`Access to your ${names} is off`}
          message="The app needs it to add pictures of your work, and keeps only those you choose."
          action={stepsShown ? undefined : link}
          testID="photo-permission"
        >
          {stepsShown ? (
            <Txt variant="label">{openSettings ? PHONE_STEPS : BROWSER_STEPS}</Txt>
          ) : null}
        </Notice>
      ) : null}
      {error ? <Notice tone="danger" message={error} /> : null}
    </>
  );
}

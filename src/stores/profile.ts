// Changes some of the profile's fields and leaves the rest as they are at that moment.
import type { Profile } from '@core/records';

import { saveRecords, useRecords } from './records';

export function saveProfile(changes: Partial<Profile>): Promise<void> {
  return saveRecords(() => {
    const record = { ...useRecords.getState().profile, ...changes } as Profile;
    return [{ resource: 'profiles', record }];
  });
}

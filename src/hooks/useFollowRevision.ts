// Moves every open screen of a project on to the revision that took an edit.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { idInRevision } from '@/stores/projects';
import { toast } from '@/stores/prompts';
import { useRecords } from '@/stores/records';

type Params = { projectId?: string; itemId?: string };

export function useFollowRevision(projectId: string | undefined) {
  const navigation = useNavigation();
  return useCallback(
    (draftId: string) => {
      if (!projectId || draftId === projectId) return;
      for (const route of navigation.getState()?.routes ?? []) {
        const { projectId: shown, itemId } = (route.params ?? {}) as Params;
        if (shown !== projectId) continue;
        const params: Params = { projectId: draftId };
        if (itemId) params.itemId = idInRevision(itemId, projectId, draftId);
        navigation.dispatch({ ...CommonActions.setParams(params), source: route.key });
      }
      const revision = useRecords.getState().projects.get(draftId)?.revision;
      toast(`You are now in revision ${revision}. The earlier one stays as it was.`);
    },
    [navigation, projectId],
  );
}

import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation } from '@shared/navigation';
import { useServices } from '@shared/services';

import { tapStore } from '../store/tapStore';

/** Opens the group of a tapped notification. Call it in a screen of the signed-in stack. */
export function useNotificationRouting(): void {
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const tappedGroupId = useStore(tapStore, state => state.groupId);

  useEffect(() => {
    async function openGroup(groupId: string): Promise<void> {
      const isListed = (): boolean => sync.store.getState().groups.some(({ id }) => id === groupId);
      if (!isListed()) await sync.refreshGroups();
      if (!isListed()) return;
      navigation.popTo('Tabs', { screen: 'Chats' });
      navigation.push('GroupChat', { groupId });
    }

    if (!tappedGroupId) return;
    tapStore.setState({ groupId: null });
    void openGroup(tappedGroupId);
  }, [navigation, sync, tappedGroupId]);
}

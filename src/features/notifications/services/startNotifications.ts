import i18next from 'i18next';

import type { Unsubscribe, Wake } from '@platform';
import { logError } from '@shared/async';
import type { Services } from '@shared/services';
import { type GroupsState, isMuted } from '@shared/sync';

import { tapStore } from '../store/tapStore';
import { createActivitySource } from './activitySource';
import { requestPermissionOnce, updateBackgroundDelivery } from './delivery';

async function showActivity({ platform, session, sync }: Services, wake: Wake): Promise<void> {
  const { groupId } = wake;
  const membership = sync.getGroup(groupId)?.membership;
  if (!session.store.getState().user || platform.lifecycle.isForeground()) return;
  if (membership && isMuted(membership, Date.now())) return;
  await platform.notifications.showNotification({
    body: i18next.t('notifications:activity.body'),
    channelName: i18next.t('notifications:activity.channelName'),
    groupId,
  });
}

/** Returns the groups that had unread messages and now have none, or were removed. */
function listClearedGroupIds(state: GroupsState, previousState: GroupsState): string[] {
  return previousState.groups
    .filter(({ unreadCount }) => unreadCount > 0)
    .map(({ id }) => id)
    .filter(groupId => !state.groups.find(({ id }) => id === groupId)?.unreadCount);
}

/** Shows, cancels and records taps on notifications, with or without a mounted React root. */
export function startNotifications(services: Services): Unsubscribe {
  const { platform, session, sync } = services;
  const { lifecycle, notifications } = platform;
  const gateway = platform.createPushGateway(createActivitySource(sync));
  let hasCheckedPermission = false;

  // The prompt waits until the user can see a group that it is about.
  function requestPermissionWhenRelevant(): void {
    const isSignedIn = session.store.getState().status === 'signedIn';
    const hasGroups = sync.store.getState().groups.length > 0;
    if (hasCheckedPermission || !isSignedIn || !hasGroups || !lifecycle.isForeground()) return;
    hasCheckedPermission = true;
    requestPermissionOnce(services).catch(logError);
  }

  function updateDelivery(): void {
    updateBackgroundDelivery(services).catch(logError);
    requestPermissionWhenRelevant();
  }

  const subscriptions = [
    gateway.onWake(wake => void showActivity(services, wake).catch(logError)),
    notifications.onTap(groupId => tapStore.setState({ groupId })),
    lifecycle.subscribe(isForeground => isForeground && updateDelivery()),
    session.store.subscribe(({ deviceId, status }, previous) => {
      if (deviceId && deviceId !== previous.deviceId) gateway.register(deviceId).catch(logError);
      if (status === 'signedOut') tapStore.setState({ groupId: null });
      if (status !== previous.status) updateDelivery();
    }),
    sync.store.subscribe((state, previousState) => {
      requestPermissionWhenRelevant();
      for (const groupId of listClearedGroupIds(state, previousState)) {
        notifications.cancelNotification(groupId).catch(logError);
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

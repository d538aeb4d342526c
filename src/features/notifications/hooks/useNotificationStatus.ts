import { useCallback, useEffect, useState } from 'react';

import type { NotificationPermission } from '@platform';
import { logError } from '@shared/async';
import { useServices } from '@shared/services';

import { requestPermission } from '../services/delivery';

interface NotificationStatus {
  /** Null until the OS has answered. */
  permission: NotificationPermission | null;
  isBatteryRestricted: boolean;
}

/** Reads the status again on each return to the app, since the user changes it in the OS. */
export function useNotificationStatus(): NotificationStatus & { promptForPermission: () => void } {
  const services = useServices();
  const { backgroundDelivery, lifecycle, notifications } = services.platform;
  const [status, setStatus] = useState<NotificationStatus>({
    permission: null,
    isBatteryRestricted: false,
  });

  const readStatus = useCallback((): void => {
    Promise.all([notifications.getPermission(), backgroundDelivery?.isBatteryRestricted()])
      .then(([permission, isBatteryRestricted = false]) =>
        setStatus({ permission, isBatteryRestricted }),
      )
      .catch(logError);
  }, [backgroundDelivery, notifications]);

  useEffect(() => {
    readStatus();
    return lifecycle.subscribe(isForeground => isForeground && readStatus());
  }, [lifecycle, readStatus]);

  return {
    ...status,
    promptForPermission: () => void requestPermission(services).catch(logError).then(readStatus),
  };
}

import { useCallback, useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStore } from 'zustand';

import { ApiError, isRetryable } from '@shared/api';
import { useServices } from '@shared/services';

import type { MediaMessage } from '../services/mediaMessage';
import { endLease, getStreamRoute } from '../services/mediaRequests';
import { getPendingLeases } from '../services/PendingLeases';
import { type Resource, useResource } from './useResource';

interface MediaStream {
  route: string;
  /** Call it when the media has arrived or is refused. Only then does unmounting end the lease. */
  settleLease: () => void;
}

/** Returns the route that streams `message`, which for view-once media includes a lease id. */
export function useMediaStream(message: MediaMessage): MediaStream {
  const services = useServices();
  const leases = getPendingLeases(services);
  const mediaId = message.media.id;
  const [lease] = useState(() =>
    message.viewOnce ? { message, id: leases.findLeaseId(mediaId) ?? createUuid() } : undefined,
  );

  useEffect(() => {
    if (!lease) return undefined;
    const { media } = lease.message;
    leases.addLease(lease.message, lease.id);
    return () => {
      if (!leases.findLeaseId(media.id)) void endLease(services, media);
    };
  }, [lease, leases, services]);

  const settleLease = useCallback(() => leases.removeLease(mediaId), [leases, mediaId]);
  return { route: getStreamRoute(message.media, lease?.id), settleLease };
}

/** Loads the whole stream of `message` once per `key`, as `useResource` does. */
export function useStreamResource<Value>(
  message: MediaMessage,
  key: string,
  load: (route: string, signal: AbortSignal) => Promise<Value>,
): Resource<Value> {
  const { route, settleLease } = useMediaStream(message);
  const resource = useResource(key, signal => load(route, signal));
  const { value, error } = resource;
  const isSettled = value !== undefined || (error instanceof ApiError && !isRetryable(error));
  useEffect(() => {
    if (isSettled) settleLease();
  }, [isSettled, settleLease]);
  return resource;
}

export function useHasPendingLease(mediaId: string | undefined): boolean {
  const { store } = getPendingLeases(useServices());
  return useStore(store, leaseIds => mediaId !== undefined && leaseIds[mediaId] !== undefined);
}

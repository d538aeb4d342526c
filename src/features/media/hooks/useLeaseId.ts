import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useServices } from '@shared/services';

import type { MediaMessage } from '../services/mediaMessage';
import { endLease } from '../services/mediaRequests';

/** For a view-once `message`, returns a lease id that only this component knows, until unmount. */
export function useLeaseId({ viewOnce, media }: MediaMessage): string | undefined {
  const services = useServices();
  const [lease] = useState(() => (viewOnce ? { id: createUuid(), media } : undefined));
  useEffect(() => lease && (() => void endLease(services, lease.media)), [lease, services]);
  return lease?.id;
}

import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';

import type { AppConfig } from '@config/appConfig';
import type { Platform } from '@platform';
import type { ApiClient } from '@shared/api';
import { useRequiredContext } from '@shared/hooks';
import type { Outbox } from '@shared/outbox';
import type { ConnectionStatus, RealtimeClient, TypingTracker } from '@shared/realtime';
import type { SessionManager } from '@shared/session';
import type { DraftStore, SyncEngine } from '@shared/sync';

import type { AppEvents } from './events';

/** The app's long-lived objects. They keep running while no React root is mounted. */
export interface Services {
  platform: Platform;
  config: AppConfig;
  api: ApiClient;
  queryClient: QueryClient;
  events: AppEvents;
  session: SessionManager;
  realtime: RealtimeClient;
  connection: ConnectionStatus;
  typing: TypingTracker;
  sync: SyncEngine;
  drafts: DraftStore;
  outbox: Outbox;
}

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext.Provider>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

import type { AxiosAdapter } from 'axios';

import type { AppConfig } from '@config/appConfig';
import type { Platform } from '@platform';
import { createApiClient, type User } from '@shared/api';
import { logError, RetryingTask } from '@shared/async';
import { Outbox } from '@shared/outbox';
import { ConnectionStatus, RealtimeClient, type Socket, TypingTracker } from '@shared/realtime';
import { AppEvents, type Services } from '@shared/services';
import { SessionManager, SignOutQueue } from '@shared/session';
import { DraftStore, SyncEngine } from '@shared/sync';

import { createQueryClient } from './createQueryClient';

export interface Transport {
  httpAdapter?: AxiosAdapter;
  openSocket: (url: string) => Socket;
}

export interface RunningServices {
  services: Services;
  /** Ends sockets, requests and timers, and leaves stored data as an app kill would. */
  stop: () => void;
}

/** Builds the services and connects them to each other. The caller restores the session. */
export function createServices(
  platform: Platform,
  config: AppConfig,
  transport: Transport,
): RunningServices {
  const { cache } = platform;
  const events = new AppEvents();
  const connection = new ConnectionStatus();
  const { api, cancelRequests } = createApiClient({
    adapter: transport.httpAdapter,
    getCredentials: () => session.getCredentials(),
    isOnline: () => connection.isOnline,
    onUnauthorized: () => void session.endRevokedSession(),
  });
  const signOutQueue = new SignOutQueue(cache, api);
  const session: SessionManager = new SessionManager({
    platform,
    defaultServerUrl: config.defaultServerUrl,
    signOutQueue,
    runtime: {
      start: startSessionWork,
      stop: () => {
        stopSessionWork();
        return events.sessionEnded.emit();
      },
    },
  });
  const realtime = new RealtimeClient({
    openSocket: transport.openSocket,
    getCredentials: () => session.getCredentials(),
    onSessionRevoked: () => void session.endRevokedSession(),
  });
  const queryClient = createQueryClient(realtime);
  const typing = new TypingTracker(realtime);
  const sync = new SyncEngine({ api, cache, realtime, connection, events });
  const drafts = new DraftStore(cache);
  const outbox = new Outbox({ platform, session, realtime, connection });
  let userRefresh: RetryingTask | null = null;

  async function startSessionWork(): Promise<void> {
    const refresh = new RetryingTask(async () => {
      session.setUser((await api.get<User>('/me')).data);
    });
    userRefresh = refresh;
    // Sync starts last, since the messages that it reads update drafts and outbox entries.
    await Promise.all([drafts.start().catch(logError), outbox.start().catch(logError)]);
    if (userRefresh === refresh) await sync.start();
    if (userRefresh !== refresh) return;
    connection.setFailing('socket', true);
    realtime.start();
  }

  function stopSessionWork(): void {
    userRefresh?.stop();
    userRefresh = null;
    cancelRequests();
    outbox.stop();
    drafts.stop();
    sync.stop();
    realtime.stop();
    connection.clearFailures();
    queryClient.clear();
  }

  realtime.readinessChanged.subscribe(isReady => connection.setFailing('socket', !isReady));
  realtime.subscribe('session.ready', () => userRefresh?.requestRun());
  realtime.subscribe('user.changed', ({ data }) => {
    if (data.userId === session.store.getState().user?.id) void userRefresh?.requestRun();
  });
  sync.messagesReceived.subscribe(messages => {
    outbox.applyMessages(messages);
    drafts.updateQuotes(messages);
  });
  events.groupRemoved.subscribe(groupId => {
    outbox.discardGroup(groupId);
    drafts.clearDraft(groupId);
  });

  const subscriptions = [
    platform.network.subscribe(isOnline => {
      connection.setOnline(isOnline);
      realtime.setOnline(isOnline);
      outbox.reconcile();
      if (isOnline) signOutQueue.flush();
    }),
    platform.lifecycle.subscribe(isForeground => {
      connection.setForeground(isForeground);
      if (isForeground) realtime.checkConnection();
      else sync.flushReadMarkers();
    }),
  ];

  return {
    services: {
      platform,
      config,
      api,
      queryClient,
      events,
      session,
      realtime,
      connection,
      typing,
      sync,
      drafts,
      outbox,
    },
    stop: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      signOutQueue.stop();
      stopSessionWork();
    },
  };
}

import type { Unsubscribe } from '@platform';
import { ApiError } from '@shared/api';
import { logError, RetryingTask, Timer } from '@shared/async';
import type { Services } from '@shared/services';
import type { GroupsState } from '@shared/sync';

import { type CacheVariant, formatCacheFileName, parseCacheFileName } from './cachedFile';
import { MEGABYTE } from './formatMedia';
import { getTimerDelayMs, type MediaMessage } from './mediaMessage';
import { downloadToFile, getStreamRoute, SCRATCH_DIRECTORY } from './mediaRequests';
import { memoizeByServices } from './memoizeByServices';

const CACHE_DIRECTORY = 'media';
const MAX_CACHE_BYTES = 200 * MEGABYTE;
/** Lets a screenful of downloads share one listing of the directory. */
const SWEEP_DELAY_MS = 2000;

/** Changes when the user joins or leaves a group, or gains or loses download access. */
function formatAccess({ status, groups }: GroupsState): string {
  const grants = groups.map(({ id, membership }) => `${id}:${membership.canDownload}`);
  return `${status} ${grants.sort().join()}`;
}

/** Thumbnails on disk, and full-size photos of the groups in which the user may download. */
class MediaCache {
  private readonly urisByName = new Map<string, string>();
  private readonly loadsByName = new Map<string, Promise<string>>();
  private readonly erasedMessageIds = new Set<string>();
  private readonly sweepTask = new RetryingTask(() => this.sweepFiles().catch(logError));
  private readonly downloadTimer = new Timer();
  private readonly expiryTimer = new Timer();
  private sessionController = new AbortController();

  constructor(private readonly services: Services) {}

  start(): Unsubscribe {
    const { events, platform, sync } = this.services;
    platform.files.deletePath(SCRATCH_DIRECTORY).catch(logError);
    const subscriptions = [
      events.messageErased.subscribe(({ id }) => this.eraseMessage(id)),
      events.sessionEnded.subscribe(() => this.endSession()),
      platform.lifecycle.subscribe(isForeground => isForeground && this.requestSweep()),
      sync.store.subscribe((state, previous) => {
        if (formatAccess(state) !== formatAccess(previous)) this.requestSweep();
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.sweepTask.stop();
      void this.endSession();
    };
  }

  /** Returns the URI of a file that `loadUri` has already resolved. */
  findUri(message: MediaMessage, variant: CacheVariant): string | undefined {
    return this.urisByName.get(formatCacheFileName(message, variant));
  }

  /** Downloads the file unless it is cached. Rejects for a file that may not be on disk. */
  loadUri(message: MediaMessage, variant: CacheVariant): Promise<string> {
    const name = formatCacheFileName(message, variant);
    if (message.viewOnce || !this.mayKeepFile(name)) {
      return Promise.reject(new ApiError('refused', { code: 'not_found' }));
    }
    const { media } = message;
    const route = variant === 'photo' ? getStreamRoute(media) : `/media/${media.id}/thumbnail`;
    const load =
      this.loadsByName.get(name) ??
      this.loadFile(name, route).finally(() => this.loadsByName.delete(name));
    this.loadsByName.set(name, load);
    return load;
  }

  private async loadFile(name: string, route: string): Promise<string> {
    const path = `${CACHE_DIRECTORY}/${name}`;
    const { signal } = this.sessionController;
    let uri = await this.services.platform.files.getUri(path);
    if (!uri) {
      uri = await downloadToFile(this.services, route, path, signal);
      if (!this.downloadTimer.isRunning) {
        this.downloadTimer.start(SWEEP_DELAY_MS, () => this.requestSweep());
      }
    }
    if (!this.mayKeepFile(name)) {
      await this.deleteFile(name);
      throw new ApiError('cancelled');
    }
    this.urisByName.set(name, uri);
    return uri;
  }

  private mayKeepFile(name: string): boolean {
    const file = parseCacheFileName(name);
    if (!file || file.expiryMs <= Date.now() || this.erasedMessageIds.has(file.messageId)) {
      return false;
    }
    const { status, groups } = this.services.sync.store.getState();
    if (status !== 'ready') return true;
    const group = groups.find(({ id }) => id === file.groupId);
    return group !== undefined && (file.variant === 'thumbnail' || group.membership.canDownload);
  }

  private eraseMessage(messageId: string): void {
    if (this.erasedMessageIds.has(messageId)) return;
    this.erasedMessageIds.add(messageId);
    this.requestSweep();
  }

  private requestSweep(): void {
    void this.sweepTask.requestRun();
  }

  /** Deletes the files that may not stay and the oldest ones over the limit. */
  private async sweepFiles(): Promise<void> {
    const files = await this.services.platform.files.listFiles(CACHE_DIRECTORY);
    files.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
    let totalBytes = 0;
    let nextExpiryMs = Infinity;
    for (const { name, sizeBytes } of files) {
      if (this.mayKeepFile(name) && (totalBytes += sizeBytes) <= MAX_CACHE_BYTES) {
        nextExpiryMs = Math.min(nextExpiryMs, parseCacheFileName(name)?.expiryMs ?? Infinity);
      } else {
        await this.deleteFile(name);
      }
    }
    if (nextExpiryMs === Infinity) this.expiryTimer.cancel();
    else this.expiryTimer.start(getTimerDelayMs(nextExpiryMs), () => this.requestSweep());
  }

  private deleteFile(name: string): Promise<void> {
    this.urisByName.delete(name);
    return this.services.platform.files.deletePath(`${CACHE_DIRECTORY}/${name}`);
  }

  /** Resolves when no download can write another file; the session then erases every file. */
  private async endSession(): Promise<void> {
    this.sessionController.abort();
    this.sessionController = new AbortController();
    await Promise.allSettled(this.loadsByName.values());
    this.downloadTimer.cancel();
    this.expiryTimer.cancel();
    this.urisByName.clear();
    this.erasedMessageIds.clear();
  }
}

export const getMediaCache = memoizeByServices(services => new MediaCache(services));

export function startMediaCache(services: Services): Unsubscribe {
  return getMediaCache(services).start();
}

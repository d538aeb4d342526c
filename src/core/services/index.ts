import type { AppConfig } from '@config/appConfig';
import { startLocationReporting } from '@features/location';
import { startGalleryUpdates, startMediaCache, startPendingLeases } from '@features/media';
import { startWallpaperCleanup } from '@features/wallpaper';
import { startNotifications } from '@features/notifications';
import type { Platform, Unsubscribe } from '@platform';
import type { Services } from '@shared/services';

import { createServices, type RunningServices, type Transport } from './createServices';

export type { Transport } from './createServices';

const NETWORK_TRANSPORT: Transport = { openSocket: url => new WebSocket(url) };

/** The parts of features that run without React. Each returns the function that stops it. */
const FEATURE_STARTERS: ((services: Services) => Unsubscribe)[] = [
  startGalleryUpdates,
  startLocationReporting,
  startMediaCache,
  startPendingLeases,
  startNotifications,
  startWallpaperCleanup,
];

const instances = new WeakMap<Platform, RunningServices>();

/**
 * Returns the one set of services of `platform`, starting it on the first call. It outlives the
 * React root, which Android unmounts while the foreground service keeps JavaScript running.
 */
export function getServices(
  platform: Platform,
  config: AppConfig,
  transport = NETWORK_TRANSPORT,
): Services {
  const instance = instances.get(platform);
  if (instance) return instance.services;

  const { services, stop } = createServices(platform, config, transport);
  const featureStops = FEATURE_STARTERS.map(startFeature => startFeature(services));
  instances.set(platform, {
    services,
    stop: () => [...featureStops, stop].forEach(stopPart => stopPart()),
  });
  void services.session.restoreSession();
  return services;
}

/** Stops the services of `platform`. The next `getServices` call restores them from storage. */
export function stopServices(platform: Platform): void {
  instances.get(platform)?.stop();
  instances.delete(platform);
}

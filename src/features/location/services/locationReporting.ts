import type { Coordinates, Unsubscribe } from '@platform';
import { isRetryable, type LocationUpdate, toApiError } from '@shared/api';
import { logError, RetryingTask } from '@shared/async';
import { readRecord, writeRecord } from '@shared/cache';
import type { Services } from '@shared/services';

const REPORT_KEY = 'locationReport';
const MIN_REPORT_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** What the server last accepted from this device. */
interface LocationReport {
  locationConsent: boolean;
  coordinatesSentAtMs: number | null;
}

function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(1)), longitude: Number(longitude.toFixed(1)) };
}

function areCoordinatesDue(report: LocationReport | null): boolean {
  const sentAtMs = report?.coordinatesSentAtMs ?? null;
  // The absolute value keeps a corrected device clock from suspending reports.
  return sentAtMs === null || Math.abs(Date.now() - sentAtMs) >= MIN_REPORT_INTERVAL_MS;
}

/** Sends a changed consent, and rounded coordinates when they are allowed and due. */
async function reportLocation({ api, platform, session }: Services): Promise<void> {
  const { deviceId, locationConsent } = session.store.getState();
  if (locationConsent === null) return;
  const lastReport = await readRecord<LocationReport>(platform.cache, REPORT_KEY);
  const hasNewConsent = lastReport?.locationConsent !== locationConsent;
  // The server may apply a request whose response is lost, so its state is unknown from here on.
  if (hasNewConsent) await writeRecord(platform.cache, REPORT_KEY, null);
  const shouldLocate =
    locationConsent && platform.lifecycle.isForeground() && areCoordinatesDue(lastReport);
  const coordinates = shouldLocate ? await platform.location.getCoordinates() : null;

  // A fix can take seconds, during which the user may withdraw consent or sign out.
  const current = session.store.getState();
  if (current.deviceId !== deviceId || current.locationConsent !== locationConsent) return;
  if (!coordinates && !hasNewConsent) return;

  const update: LocationUpdate = {
    locationConsent,
    ...(coordinates && roundCoordinates(coordinates)),
  };
  try {
    await api.post('/devices/location', update);
  } catch (error) {
    if (isRetryable(toApiError(error))) throw error;
    return logError(error);
  }
  const report: LocationReport = {
    locationConsent,
    coordinatesSentAtMs: coordinates && Date.now(),
  };
  await writeRecord(platform.cache, REPORT_KEY, report);
}

/** Reports at sign-in, launch and resume, and after a change of consent. Failures are retried. */
export function startLocationReporting(services: Services): Unsubscribe {
  const task = new RetryingTask(() => reportLocation(services));
  const unsubscribeFromSession = services.session.store.subscribe((state, previousState) => {
    if (state.locationConsent !== previousState.locationConsent) void task.requestRun();
  });
  const unsubscribeFromLifecycle = services.platform.lifecycle.subscribe(isForeground => {
    if (isForeground) void task.requestRun();
  });
  return () => {
    unsubscribeFromSession();
    unsubscribeFromLifecycle();
    task.stop();
  };
}

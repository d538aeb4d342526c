import { setOperatingSystem } from '@test-utils/nativeLibraries';

import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { check, request } from 'react-native-permissions';

import { createNetworkState, getDeviceInformation, lifecycle } from './device';
import { createCoarseLocation } from './location';

describe('network', () => {
  test('never probes a third-party host', () => {
    createNetworkState();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [{ isConnected: false }, false],
    [{ isConnected: null }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
  ])('reports %j as isOnline=%s', (state, expected) => {
    const listener = jest.fn();
    createNetworkState().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});

test('the lifecycle counts inactive as foreground and reports only changes', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the device is labelled with its model', () => {
  expect(getDeviceInformation()).toEqual({
    operatingSystem: 'android',
    label: 'Pixel 9',
    regionCode: 'PT',
    uses24HourClock: true,
    appVersion: '1.2.3',
  });
});

describe('location', () => {
  test.each([
    ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
    ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ])('%s requests only %s', async (name, permission) => {
    setOperatingSystem(name);

    expect(await createCoarseLocation().requestPermission()).toBe(true);
    expect(request.mock.calls).toEqual([[permission]]);
  });

  test('reports a denied permission', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await createCoarseLocation().requestPermission()).toBe(false);
  });

  test('reads nothing and never prompts without the permission', async () => {
    check.mockResolvedValueOnce('denied');

    expect(await createCoarseLocation().getCoordinates()).toBeNull();
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
    expect(request).not.toHaveBeenCalled();
  });

  test('returns only the coordinates of a fix', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
      onSuccess({ coords: { latitude: 38.72, longitude: -9.14, altitude: 80 } }),
    );

    const coordinates = await createCoarseLocation().getCoordinates();

    expect(coordinates).toEqual({ latitude: 38.72, longitude: -9.14 });
  });

  test('returns null when the fix times out after 15 s', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) => onError());

    expect(await createCoarseLocation().getCoordinates()).toBeNull();
    expect(Geolocation.getCurrentPosition.mock.lastCall[2].timeout).toBe(15_000);
  });
});

import type { ApiClient, Device, DeviceList, ProfileUpdate, User } from '@shared/api';

export async function updateProfile(api: ApiClient, update: ProfileUpdate): Promise<User> {
  return (await api.patch<User>('/me', update)).data;
}

export async function fetchDevices(api: ApiClient): Promise<Device[]> {
  return (await api.get<DeviceList>('/devices')).data.devices;
}

export async function signOutDevice(api: ApiClient, deviceId: string): Promise<void> {
  await api.delete(`/devices/${deviceId}`);
}

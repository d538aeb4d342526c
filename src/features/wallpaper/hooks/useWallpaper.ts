import { useQuery } from '@tanstack/react-query';

import { usePlatform } from '@shared/hooks';
import { usePreference } from '@shared/preferences';
import { useGroupValue } from '@shared/sync';
import { type WallpaperPreset, wallpaperPresets } from '@shared/theme';

import { getPhotoUri } from '../services/wallpaperPhotos';

export interface Wallpaper {
  preset: WallpaperPreset;
  /** Covers the preset when present. */
  photoUri: string | null;
  /** True for a group without a wallpaper of its own. */
  isInherited: boolean;
}

export const presetNames = Object.keys(wallpaperPresets) as WallpaperPreset[];

export const wallpaperKeys = {
  photo: (groupId?: string) => ['wallpaperPhoto', groupId] as const,
};

function usePhotoUri(groupId?: string): string | null {
  const { files } = usePlatform();
  const { data } = useQuery({
    queryKey: wallpaperKeys.photo(groupId),
    queryFn: () => getPhotoUri(files, groupId),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return data ?? null;
}

/** Returns the preset stored on the user's membership of `groupId`, if this app knows it. */
export function useGroupPreset(groupId?: string): WallpaperPreset | undefined {
  const storedName = useGroupValue(groupId, group => group.membership.wallpaper);
  return presetNames.find(name => name === storedName);
}

/** Returns the wallpaper of `groupId`, or the default wallpaper without one. */
export function useWallpaper(groupId?: string): Wallpaper {
  const [defaultPreset] = usePreference('defaultWallpaper');
  const defaultPhotoUri = usePhotoUri();
  const groupPreset = useGroupPreset(groupId);
  const photoUri = usePhotoUri(groupId);
  if (groupId !== undefined && !groupPreset && !photoUri) {
    return { preset: defaultPreset, photoUri: defaultPhotoUri, isInherited: true };
  }
  return { preset: groupPreset ?? defaultPreset, photoUri, isInherited: false };
}

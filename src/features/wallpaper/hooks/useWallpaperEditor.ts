import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '@shared/api';
import { showErrorToast } from '@shared/components';
import { usePreference } from '@shared/preferences';
import { useServices } from '@shared/services';
import type { WallpaperPreset } from '@shared/theme';

import { deletePhoto, importPhoto } from '../services/wallpaperPhotos';
import { useGroupPreset, useWallpaper, type Wallpaper, wallpaperKeys } from './useWallpaper';

export interface WallpaperEditor {
  /** Includes a preset that is still being saved. */
  wallpaper: Wallpaper;
  /** Null returns a group to the default wallpaper. */
  selectPreset: (preset: WallpaperPreset | null) => void;
  choosePhoto: () => void;
  isImportingPhoto: boolean;
  isPhotoAccessDenied: boolean;
  dismissDenial: () => void;
}

/** Edits the wallpaper of `groupId`, or the default wallpaper without one. */
export function useWallpaperEditor(groupId?: string): WallpaperEditor {
  const { t } = useTranslation('wallpaper');
  const { platform, sync } = useServices();
  const queryClient = useQueryClient();
  const [, setDefaultPreset] = usePreference('defaultWallpaper');
  const groupPreset = useGroupPreset(groupId) ?? null;
  const savedWallpaper = useWallpaper(groupId);
  const reloadPhoto = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: wallpaperKeys.photo(groupId) });

  const presetChange = useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: 'wallpaper' },
    mutationFn: async (preset: WallpaperPreset | null) => {
      if (groupId === undefined) {
        if (preset) setDefaultPreset(preset);
      } else if (preset !== groupPreset) {
        await sync.updateMembership(groupId, { wallpaper: preset });
      }
      await deletePhoto(platform.files, groupId);
    },
    onSuccess: reloadPhoto,
    onError: error => showErrorToast(getErrorText(error)),
  });

  const photoImport = useMutation({
    mutationFn: () => importPhoto(platform, groupId),
    onSettled: reloadPhoto,
    onError: () => showErrorToast(t('photoFailed')),
  });

  const pendingPreset = presetChange.isPending ? presetChange.variables : null;
  return {
    wallpaper: pendingPreset
      ? { preset: pendingPreset, photoUri: null, isInherited: false }
      : savedWallpaper,
    selectPreset: presetChange.mutate,
    choosePhoto: () => {
      if (!photoImport.isPending) photoImport.mutate();
    },
    isImportingPhoto: photoImport.isPending,
    isPhotoAccessDenied: photoImport.data === 'denied',
    dismissDenial: photoImport.reset,
  };
}

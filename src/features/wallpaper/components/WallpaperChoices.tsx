import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, PermissionSheet, PressableScale, Spinner, Text } from '@shared/components';

import { presetNames } from '../hooks/useWallpaper';
import type { WallpaperEditor } from '../hooks/useWallpaperEditor';
import { MiniatureChat } from './MiniatureChat';

const COMPACT_PRESET_COUNT = 4;

interface SwatchProps {
  label: string;
  isSelected: boolean;
  isCompact: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Swatch({ label, isSelected, isCompact, onPress, children }: SwatchProps): ReactElement {
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={isCompact ? 'w-1/5' : 'w-1/4'}
    >
      <View
        className={clsx(
          'h-[76px] rounded-input border-2 p-0.5',
          isSelected ? 'border-primary' : 'border-transparent',
        )}
      >
        {children}
      </View>
      {!isCompact && (
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'primary' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
          className="pt-0.5 text-center"
        >
          {label}
        </Text>
      )}
    </PressableScale>
  );
}

interface WallpaperChoicesProps {
  editor: WallpaperEditor;
  /** Shows one row without names. The row always includes the selected preset. */
  isCompact?: boolean;
}

export function WallpaperChoices({
  editor,
  isCompact = false,
}: WallpaperChoicesProps): ReactElement {
  const { t } = useTranslation('wallpaper');
  const { preset, photoUri, isInherited } = editor.wallpaper;
  const hasPhoto = photoUri !== null && !isInherited;
  const firstPresets = presetNames.slice(0, COMPACT_PRESET_COUNT);
  const rowPresets = firstPresets.includes(preset)
    ? firstPresets
    : [...firstPresets.slice(0, -1), preset];

  return (
    <>
      <View role="radiogroup" aria-label={t('title')} className="flex-row flex-wrap gap-y-2">
        {(isCompact ? rowPresets : presetNames).map(name => (
          <Swatch
            key={name}
            label={t(`presets.${name}`)}
            isSelected={name === preset && !hasPhoto && !isInherited}
            isCompact={isCompact}
            onPress={() => editor.selectPreset(name)}
          >
            <MiniatureChat preset={name} photoUri={null} />
          </Swatch>
        ))}
        <Swatch
          label={t('photo')}
          isSelected={hasPhoto}
          isCompact={isCompact}
          onPress={editor.choosePhoto}
        >
          {hasPhoto && !editor.isImportingPhoto ? (
            <MiniatureChat preset={preset} photoUri={photoUri} />
          ) : (
            <View className="flex-1 items-center justify-center rounded-tile bg-fill">
              {editor.isImportingPhoto ? <Spinner /> : <Icon name="image-outline" size={22} />}
            </View>
          )}
        </Swatch>
      </View>
      <PermissionSheet
        isOpen={editor.isPhotoAccessDenied}
        onClose={editor.dismissDenial}
        title={t('denied.title')}
        message={t('denied.message')}
      />
    </>
  );
}

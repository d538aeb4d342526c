import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Screen, ScreenHeader, ScrollContent, Section } from '@shared/components';
import { type ScreenProps, useCloseScreen } from '@shared/navigation';
import { useGroups } from '@shared/sync';

import { WallpaperChoices } from '../components/WallpaperChoices';
import { WallpaperPreview } from '../components/WallpaperPreview';
import { WallpaperRow } from '../components/WallpaperRow';
import { useWallpaperEditor } from '../hooks/useWallpaperEditor';

export function WallpaperScreen({ route }: ScreenProps<'Wallpaper'>): ReactElement {
  const { t } = useTranslation('wallpaper');
  const groupId = route.params?.groupId;
  const isDefault = groupId === undefined;
  const { groups } = useGroups();
  const groupName = groups.find(({ id }) => id === groupId)?.name;
  const editor = useWallpaperEditor(groupId);
  useCloseScreen(!isDefault && groupName === undefined);

  return (
    <Screen>
      <ScreenHeader title={groupName ? t('groupTitle', { groupName }) : t('title')} />
      <ScrollContent>
        <WallpaperPreview wallpaper={editor.wallpaper} />
        <Section title={t('choices')} footer={t(isDefault ? 'defaultFooter' : 'groupFooter')}>
          <Card className="p-3">
            <WallpaperChoices editor={editor} />
          </Card>
        </Section>
        {!isDefault && !editor.wallpaper.isInherited && (
          <Button
            variant="tinted"
            label={t('useDefault')}
            onPress={() => editor.selectPreset(null)}
          />
        )}
        {isDefault && groups.length > 0 && (
          <Section title={t('groups')}>
            <Card>
              {groups.map(({ id, name }) => (
                <WallpaperRow key={id} groupId={id} title={name} />
              ))}
            </Card>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

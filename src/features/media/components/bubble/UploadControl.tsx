import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, PressableScale } from '@shared/components';
import { useUploadProgress } from '@shared/outbox';
import { useServices } from '@shared/services';
import { useTheme } from '@shared/theme';

const SIZE = 44;
const RADIUS = 18;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A progress ring around the button that cancels the upload of the outbox entry `clientId`. */
export function UploadControl({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation('media');
  const { outbox } = useServices();
  const stroke = useTheme().colors.onMedia;
  const fraction = useUploadProgress(clientId) ?? 0;
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', stroke, strokeWidth: 2.5 };
  return (
    <View className="size-11 rounded-full bg-media-overlay">
      <View
        accessible
        role="progressbar"
        aria-label={t('bubble.uploadProgress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        className="absolute inset-0 -rotate-90"
      >
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ring} strokeOpacity={0.3} />
          <Circle
            {...ring}
            strokeLinecap="round"
            strokeDasharray={`${fraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          />
        </Svg>
      </View>
      <PressableScale
        aria-label={t('bubble.cancelUpload')}
        onPress={() => outbox.discardEntry(clientId)}
      >
        <View className="size-11 items-center justify-center">
          <Icon name="close" color="onMedia" />
        </View>
      </PressableScale>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Section, SegmentedControl, Text } from '@shared/components';

import { DEFAULT_VALIDITY_DAYS } from '../services/invitationText';

const MIN_DAYS = 1;
const MAX_DAYS = 30;
const PRESET_DAYS = [MIN_DAYS, DEFAULT_VALIDITY_DAYS, MAX_DAYS];

interface ValidityPickerProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

/** Chooses for how many days an invitation is valid. */
export function ValidityPicker({ dayCount, onChange }: ValidityPickerProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  return (
    <Section title={t('newInvitation.validity')}>
      <View className="gap-3 pb-2">
        <View className="flex-row items-center gap-2">
          <IconButton
            variant="tinted"
            icon="remove"
            label={t('newInvitation.shorter')}
            isDisabled={dayCount <= MIN_DAYS}
            onPress={() => onChange(dayCount - 1)}
          />
          <Text aria-live="polite" variant="heading" className="flex-1 text-center">
            {t('common:dayCount', { count: dayCount })}
          </Text>
          <IconButton
            variant="tinted"
            icon="add"
            label={t('newInvitation.longer')}
            isDisabled={dayCount >= MAX_DAYS}
            onPress={() => onChange(dayCount + 1)}
          />
        </View>
        <SegmentedControl
          label={t('newInvitation.validity')}
          segments={PRESET_DAYS.map(count => ({
            value: String(count),
            label: t('common:dayCount', { count }),
          }))}
          value={String(dayCount)}
          onChange={value => onChange(Number(value))}
        />
      </View>
    </Section>
  );
}

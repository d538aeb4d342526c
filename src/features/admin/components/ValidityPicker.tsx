import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, IconButton, Section, Text } from '@shared/components';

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
      <Card className="gap-2 p-3">
        <View className="flex-row items-center gap-2">
          <IconButton
            variant="filled"
            icon="remove"
            label={t('newInvitation.shorter')}
            isDisabled={dayCount <= MIN_DAYS}
            onPress={() => onChange(dayCount - 1)}
          />
          <Text aria-live="polite" variant="heading" className="flex-1 text-center">
            {t('common:dayCount', { count: dayCount })}
          </Text>
          <IconButton
            variant="filled"
            icon="add"
            label={t('newInvitation.longer')}
            isDisabled={dayCount >= MAX_DAYS}
            onPress={() => onChange(dayCount + 1)}
          />
        </View>
        <View
          role="radiogroup"
          aria-label={t('newInvitation.validity')}
          className="flex-row flex-wrap"
        >
          {PRESET_DAYS.map(count => (
            <Chip
              key={count}
              role="radio"
              label={t('common:dayCount', { count })}
              isSelected={count === dayCount}
              onPress={() => onChange(count)}
              className="grow"
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

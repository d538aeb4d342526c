import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AdminGroup, getErrorText } from '@shared/api';
import {
  Button,
  Card,
  DiscardChangesGuard,
  ErrorText,
  FormContent,
  FormTextField,
  OptionRow,
} from '@shared/components';
import { type ScreenProps, useCloseScreen } from '@shared/navigation';

import { GroupPage } from '../components/GroupPage';
import { Note } from '../components/Note';
import { useAdminMutation } from '../hooks/useAdminMutation';
import { updateGroup } from '../services/adminService';
import { createRetentionSchema } from '../services/formSchemas';

/** A number of days, null for no retention limit, or `custom` for the text field's value. */
type RetentionChoice = number | null | 'custom';

const CHOICES: readonly RetentionChoice[] = [null, 7, 30, 365, 'custom'];

function RetentionForm({ group }: { group: AdminGroup }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const savedChoice = CHOICES.includes(group.retentionDays) ? group.retentionDays : 'custom';
  const [choice, setChoice] = useState<RetentionChoice>(savedChoice);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRetentionSchema()),
    defaultValues: { days: savedChoice === 'custom' ? String(group.retentionDays) : '' },
  });
  const update = useAdminMutation((api, retentionDays: number | null) =>
    updateGroup(api, group.id, { retentionDays }),
  );
  useCloseScreen(update.isSuccess);

  const submitForm =
    choice === 'custom'
      ? handleSubmit(({ days }) => update.mutate(days))
      : (): void => update.mutate(choice);

  function formatChoice(option: RetentionChoice): string {
    if (option === null) return t('retention.off');
    return option === 'custom' ? t('retention.custom') : t('common:dayCount', { count: option });
  }

  return (
    <FormContent>
      <Note text={t('retention.explanation')} />
      <Card role="radiogroup" aria-label={t('retention.title')}>
        {CHOICES.map(option => (
          <OptionRow
            key={String(option)}
            role="radio"
            title={formatChoice(option)}
            subtitle={option === null ? t('retention.offHint') : undefined}
            isSelected={option === choice}
            onPress={() => setChoice(option)}
          />
        ))}
      </Card>
      {choice === 'custom' && (
        <FormTextField
          autoFocus={savedChoice !== 'custom'}
          control={control}
          name="days"
          label={t('retention.days')}
          inputMode="numeric"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
      {update.error && <ErrorText message={getErrorText(update.error)} />}
      <Button label={t('common:actions.save')} isLoading={update.isPending} onPress={submitForm} />
      <DiscardChangesGuard
        hasChanges={(formState.isDirty || choice !== savedChoice) && !update.isSuccess}
      />
    </FormContent>
  );
}

export function GroupRetentionScreen({ route }: ScreenProps<'GroupRetention'>): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <GroupPage title={t('retention.title')} groupId={route.params.groupId}>
      {group => <RetentionForm group={group} />}
    </GroupPage>
  );
}

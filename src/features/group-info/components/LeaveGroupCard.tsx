import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText, type Group } from '@shared/api';
import { ActionRow, Card, ConfirmSheet, showSuccessToast } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { useServices } from '@shared/services';

import { leaveGroup } from '../services/membershipService';

export function LeaveGroupCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groupInfo');
  const navigation = useAppNavigation();
  const { api, sync } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const departure = useMutation({
    mutationFn: () => leaveGroup(api, group.id),
    onSuccess: () => {
      navigation.popToTop();
      showSuccessToast(t('leave.done', { group: group.name }));
      void sync.refreshGroups();
    },
  });
  return (
    <Card>
      <ActionRow
        tone="danger"
        icon="exit-outline"
        title={t('leave.action')}
        onPress={() => {
          departure.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isOpen={isConfirming && !departure.isSuccess}
        onClose={() => setIsConfirming(false)}
        title={t('leave.title', { group: group.name })}
        message={t('leave.message')}
        confirmLabel={t('leave.action')}
        isLoading={departure.isPending}
        errorMessage={departure.error ? getErrorText(departure.error) : undefined}
        onConfirm={() => departure.mutate()}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { useSession } from '@shared/session';

/** Returns `name`, followed by "(you)" for the current user. */
export function usePersonName(userId: string, name: string): string {
  const { t } = useTranslation();
  return useSession(state => state.user?.id === userId) ? t('ownName', { name }) : name;
}

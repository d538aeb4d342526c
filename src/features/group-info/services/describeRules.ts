import { t } from 'i18next';

import type { Group } from '@shared/api';
import type { IconName } from '@shared/components';
import { formatMediaKinds } from '@shared/utils/formatMediaKinds';

export interface RuleDescription {
  icon: IconName;
  title: string;
  subtitle?: string;
}

function describePosting({ postingPolicy, postingAllowed }: Group): RuleDescription {
  const ownPermission = t(`groupInfo:rules.${postingAllowed ? 'postingAllowed' : 'postingDenied'}`);
  return {
    icon: 'chatbubble-outline',
    title: t(`groupInfo:rules.posting.${postingPolicy}`),
    subtitle: postingPolicy === 'all' ? undefined : ownPermission,
  };
}

function describeMedia({ allowedMedia }: Group): RuleDescription {
  const kinds = formatMediaKinds(allowedMedia);
  if (kinds === null) return { icon: 'text-outline', title: t('groupInfo:rules.textOnly') };
  const key = allowedMedia.length === 1 ? 'singleMedia' : 'media';
  return { icon: 'images-outline', title: t(`groupInfo:rules.${key}`, { kinds }) };
}

function describeRetention({ retentionDays }: Group): RuleDescription {
  if (retentionDays === null) {
    return { icon: 'infinite-outline', title: t('groupInfo:rules.keptForever') };
  }
  return {
    icon: 'hourglass-outline',
    title: t('groupInfo:rules.keptFor', { count: retentionDays }),
    subtitle: t('groupInfo:rules.textStays'),
  };
}

function describeDownload({ membership }: Group): RuleDescription {
  if (membership.canDownload) {
    return { icon: 'download-outline', title: t('groupInfo:rules.downloadAllowed') };
  }
  return {
    icon: 'eye-outline',
    title: t('groupInfo:rules.downloadDenied'),
    subtitle: t('groupInfo:rules.downloadHint'),
  };
}

/** Describes a group's rules as they apply to the current user. */
export function describeRules(group: Group): RuleDescription[] {
  return [describePosting, describeMedia, describeRetention, describeDownload].map(describeRule =>
    describeRule(group),
  );
}

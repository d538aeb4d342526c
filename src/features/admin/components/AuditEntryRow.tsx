import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AuditAction, AuditEntry } from '@shared/api';
import { type IconName, IconTile, Text, type Tone } from '@shared/components';
import { useDateFormats } from '@shared/hooks';

import { formatAuditEntry } from '../services/auditText';

const appearances: Record<AuditAction, { icon: IconName; tone?: Tone }> = {
  invitation_created: { icon: 'mail-outline' },
  invitation_revoked: { icon: 'close-circle-outline', tone: 'danger' },
  invitation_reissued: { icon: 'refresh-outline' },
  user_promoted: { icon: 'shield-checkmark-outline' },
  user_demoted: { icon: 'shield-outline' },
  user_deactivated: { icon: 'ban-outline', tone: 'danger' },
  user_reactivated: { icon: 'refresh-outline' },
  contact_changed: { icon: 'at-outline', tone: 'warning' },
  sign_in_code_issued: { icon: 'key-outline', tone: 'warning' },
  device_revoked: { icon: 'phone-portrait-outline', tone: 'danger' },
  device_reviewed: { icon: 'phone-portrait-outline' },
  group_created: { icon: 'chatbubbles-outline' },
  group_renamed: { icon: 'pencil-outline' },
  group_deleted: { icon: 'trash-outline', tone: 'danger' },
  posting_policy_changed: { icon: 'chatbubble-outline' },
  allowed_media_changed: { icon: 'images-outline' },
  retention_changed: { icon: 'hourglass-outline' },
  member_added: { icon: 'person-add-outline' },
  member_removed: { icon: 'person-remove-outline', tone: 'danger' },
  member_left: { icon: 'exit-outline', tone: 'neutral' },
  member_posting_changed: { icon: 'chatbubble-outline' },
  member_download_changed: { icon: 'download-outline' },
  message_removed: { icon: 'trash-outline', tone: 'danger' },
  backup_created: { icon: 'server-outline', tone: 'neutral' },
  backup_restored: { icon: 'server-outline', tone: 'warning' },
};

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { formatTime } = useDateFormats();
  return (
    <View accessible tabIndex={0} className="flex-row gap-3 px-4 py-3">
      <IconTile {...appearances[entry.action]} />
      <View className="flex-1">
        <Text>{formatAuditEntry(entry)}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatTime(entry.createdAt)}
        </Text>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Tag } from '@/src/components/Tag';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { Member } from '@/src/services/api/generated';

export function RoleTag({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const role = member.id === useCurrentOrg().ownerId ? 'owner' : member.role;
  return <Tag tone="info" label={t(`members.roles.${role}`)} />;
}

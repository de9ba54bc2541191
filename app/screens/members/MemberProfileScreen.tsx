import type { ReactElement } from 'react';
import { ContactButtons } from '@/app/components/ContactButtons';
import { useMemberActions } from '@/app/hooks/useMemberActions';
import { useOpenDirectChat } from '@/app/hooks/useOpenDirectChat';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { ProfileHeading } from '@/src/components/screen/ProfileHeading';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryView } from '@/src/components/states/QueryView';
import { Tag } from '@/src/components/Tag';
import { describeJob } from '@/src/features/members/memberText';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePendingRecord } from '@/src/features/outbox/usePendingChanges';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useGetMemberQuery } from '@/src/services/api/generated';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';
import { RoleTag } from './components/RoleTag';

export function MemberProfileScreen({
  route,
}: RootStackScreenProps<'MemberProfile'>): ReactElement {
  const { t, formatDate } = useTranslation();
  const org = useCurrentOrg();
  const user = useCurrentUser();
  const openDirectChat = useOpenDirectChat();
  const showMemberActions = useMemberActions();
  const { userId } = route.params;
  const query = usePendingRecord('members', userId, useGetMemberQuery({ orgId: org.id, userId }));
  const editableMember = query.data?.canEdit ? query.data : undefined;
  const peer =
    query.data?.status === 'active' && query.data.id !== user.id ? query.data : undefined;

  return (
    <Screen
      title={t('members.profile')}
      actions={[
        editableMember && {
          icon: 'ellipsis-horizontal',
          label: t('members.manage'),
          onPress: () => showMemberActions(editableMember),
        },
      ]}
      headerPerson={query.data}
      footer={
        peer && (
          <Button
            icon="chatbubble"
            label={t('members.message')}
            onPress={() => openDirectChat(peer)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(member) => (
          <ScrollContent onRefresh={query.refetch}>
            <ProfileHeading
              name={member.displayName}
              subtitle={describeJob(member)}
              tags={
                member.status === 'left' ? (
                  <Tag label={t('members.hasLeft')} />
                ) : (
                  <RoleTag member={member} />
                )
              }
            />
            <ContactButtons phone={member.phone} email={member.email} />
            <Card>
              {member.departmentName ? (
                <DetailRow label={t('departments.department')} value={member.departmentName} />
              ) : null}
              {member.position ? (
                <DetailRow label={t('members.position')} value={member.position} />
              ) : null}
              {member.phone ? (
                <DetailRow label={t('common.phone')} value={formatPhoneNumber(member.phone)} />
              ) : null}
              {member.email ? <DetailRow label={t('common.email')} value={member.email} /> : null}
              <DetailRow label={t('members.joined')} value={formatDate(member.joinedAt)} />
            </Card>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

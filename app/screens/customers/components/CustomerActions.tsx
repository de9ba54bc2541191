import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { Row } from '@/src/components/Layout';
import { toUserSummary, useCurrentUser } from '@/src/features/profile/profile';
import { splitTaskText } from '@/src/features/tasks/taskRules';
import { useTranslation } from '@/src/i18n';
import type { Customer } from '@/src/services/api/generated';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';

export function CustomerActions({ customer }: { customer: Customer }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const user = useCurrentUser();

  function openFollowUpTask(): void {
    const { name, company, phone, email } = customer;
    navigation.navigate('TaskForm', {
      initialValues: {
        title: splitTaskText(t('customers.followUpTitle', { name })).title,
        description: [company, phone && formatPhoneNumber(phone), email].filter(Boolean).join('\n'),
        assignees: [toUserSummary(user)],
      },
    });
  }

  return (
    <Row canWrap>
      <Button
        isFlexible
        variant="tinted"
        label={t('customers.followUp')}
        onPress={openFollowUpTask}
      />
      <Button
        icon="add"
        label={t('customers.log.add')}
        isFlexible
        onPress={() => navigation.navigate('CustomerNoteForm', { customer })}
      />
    </Row>
  );
}

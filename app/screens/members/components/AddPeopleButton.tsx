import { useState, type ReactElement } from 'react';
import { AddPeopleSheet } from '@/app/components/departments/AddPeopleSheet';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { FloatingButton } from '@/src/components/FloatingButton';
import { useTranslation } from '@/src/i18n';
import type { Department } from '@/src/services/api/generated';

/** Adds members to `department`. At the top of the tree it invites people to the org. */
export function AddPeopleButton({ department }: { department?: Department }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (!department) {
    return (
      <FloatingButton label={t('members.invite')} onPress={() => navigation.navigate('Invite')} />
    );
  }
  return (
    <>
      <FloatingButton label={t('departments.addPeople')} onPress={() => setIsOpen(true)} />
      <AddPeopleSheet department={department} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

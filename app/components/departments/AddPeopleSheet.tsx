import type { ReactElement } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { moveToDepartment } from '@/src/features/members/jobWrites';
import { useTranslation } from '@/src/i18n';
import type { Department, UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { MemberPickerSheet } from '../members/MemberPickerSheet';

/** Moves the chosen members into `department`. */
export function AddPeopleSheet({
  department,
  ...overlayProps
}: OverlayProps & { department: Department }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();

  function movePeople(people: UserSummary[]): void {
    if (people.length === 0) return;
    runAction(
      () => Promise.all(people.map((person) => dispatch(moveToDepartment(person, department)))),
      t('departments.peopleAdded', { count: people.length, name: department.name }),
    );
  }

  return (
    <MemberPickerSheet
      {...overlayProps}
      title={t('common.addTo', { label: department.name })}
      onConfirm={movePeople}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/src/components/Button';
import { Row } from '@/src/components/Layout';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SPACING } from '@/src/constants/theme';
import { toUserSummary } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { UserSummary } from '@/src/services/api/generated';
import { MemberPickerList } from './MemberPickerList';
import { SelectAllButton } from './SelectAllButton';

interface MemberPickerSheetProps extends OverlayProps {
  title: string;
  initialSelection?: UserSummary[];
  excludedIds?: string[];
  /** The first tap confirms. */
  isSingle?: boolean;
  onConfirm: (people: UserSummary[]) => void;
}

function MemberSelection({
  initialSelection = [],
  excludedIds,
  isSingle,
  onConfirm,
  onClose,
}: MemberPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [selection, setSelection] = useState(initialSelection);

  function confirmSelection(people: UserSummary[]): void {
    onClose();
    onConfirm(people.map(toUserSummary));
  }

  function togglePerson(person: UserSummary): void {
    const others = selection.filter(({ id }) => id !== person.id);
    setSelection(others.length < selection.length ? others : [...selection, person]);
  }

  if (isSingle) {
    return (
      <MemberPickerList
        excludedIds={excludedIds}
        onPress={(person) => confirmSelection([person])}
      />
    );
  }
  return (
    <>
      <MemberPickerList
        excludedIds={excludedIds}
        selectedIds={selection.map(({ id }) => id)}
        onPress={togglePerson}
      />
      <Row
        canWrap
        gap="md"
        style={{ padding: SPACING.lg, paddingBottom: Math.max(bottom, SPACING.lg) }}
      >
        <SelectAllButton selection={selection} excludedIds={excludedIds} onChange={setSelection} />
        <Button
          isFlexible
          label={t('common.doneWithCount', { count: selection.length })}
          onPress={() => confirmSelection(selection)}
        />
      </Row>
    </>
  );
}

export function MemberPickerSheet(props: MemberPickerSheetProps): ReactElement {
  return (
    <Sheet {...props} isTall>
      <MemberSelection {...props} />
    </Sheet>
  );
}

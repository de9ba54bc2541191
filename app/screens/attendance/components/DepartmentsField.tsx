import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DepartmentIcon } from '@/app/components/departments/DepartmentIcon';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import type { FieldProps } from '@/src/components/form/FieldFrame';
import { PickerBox } from '@/src/components/form/PickerBox';
import { useFormField } from '@/src/components/form/useFormField';
import { ListRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SelectionMark } from '@/src/components/SelectionMark';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { SPACING } from '@/src/constants/theme';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useTranslation } from '@/src/i18n';

/** A form field whose value is a list of department ids. */
export function DepartmentsField({ name, ...boxProps }: FieldProps): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { value: selectedIds, error, setValue } = useFormField<string[]>(name);
  const [isOpen, setIsOpen] = useState(false);
  const query = useDepartmentTree();
  const paddingBottom = Math.max(useBottomInset(), SPACING.lg);
  const selectedNames = query.data
    ?.filter(({ id }) => selectedIds.includes(id))
    .map((department) => department.name);

  function openDepartments(): void {
    setIsOpen(false);
    navigation.navigate('Departments');
  }

  return (
    <>
      <PickerBox
        {...boxProps}
        icon="git-network-outline"
        text={selectedNames?.join(t('common.listSeparator')) || undefined}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isTall isVisible={isOpen} onClose={() => setIsOpen(false)} title={boxProps.label}>
        <QueryList
          query={query}
          renderItem={({ item }) => {
            const isSelected = selectedIds.includes(item.id);
            return (
              <ListRow
                role="checkbox"
                aria-checked={isSelected}
                leading={<DepartmentIcon depth={item.ancestorIds.length} />}
                title={item.name}
                trailing={<SelectionMark isSelected={isSelected} />}
                onPress={() =>
                  setValue(
                    isSelected
                      ? selectedIds.filter((id) => id !== item.id)
                      : [...selectedIds, item.id],
                  )
                }
              />
            );
          }}
          emptyState={
            <EmptyState
              icon="git-network"
              title={t('departments.empty.title')}
              hint={t('departments.empty.hint')}
              action={{ label: t('departments.add'), onPress: openDepartments }}
            />
          }
        />
        <View style={{ padding: SPACING.lg, paddingBottom }}>
          <Button
            label={t('common.doneWithCount', { count: selectedIds.length })}
            onPress={() => setIsOpen(false)}
          />
        </View>
      </Sheet>
    </>
  );
}

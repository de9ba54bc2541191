import type { ReactElement } from 'react';
import { DepartmentIcon } from '@/app/components/departments/DepartmentIcon';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FloatingButton } from '@/src/components/FloatingButton';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import { useTranslation } from '@/src/i18n';

export function DepartmentsScreen({
  navigation,
}: RootStackScreenProps<'Departments'>): ReactElement {
  const { t } = useTranslation();
  const query = useDepartmentTree();
  const addButton = {
    label: t('departments.add'),
    onPress: () => navigation.navigate('DepartmentForm', {}),
  };

  return (
    <Screen title={t('departments.title')}>
      <QueryList
        query={query}
        renderItem={({ item }) => (
          <ListRow
            leading={<DepartmentIcon depth={item.ancestorIds.length} />}
            title={item.name}
            subtitle={[t('members.count', { count: item.memberCount }), item.head?.displayName]
              .filter(Boolean)
              .join(' · ')}
            tag={<SyncTag entry={item.outboxEntry} />}
            action={
              <IconButton
                icon="add"
                color="link"
                label={t('departments.addUnder', { name: item.name })}
                onPress={() => navigation.navigate('DepartmentForm', { parentId: item.id })}
              />
            }
            onPress={() => navigation.navigate('DepartmentForm', { department: item })}
          />
        )}
        emptyState={
          <EmptyState
            icon="git-network"
            title={t('departments.empty.title')}
            hint={t('departments.empty.hint')}
            action={addButton}
          />
        }
      />
      <FloatingButton {...addButton} listQuery={query} />
    </Screen>
  );
}

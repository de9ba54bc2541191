import { useMemo } from 'react';
import { useAllPages } from '@/src/hooks/useAllPages';
import type { ListQuery } from '@/src/hooks/usePagedQuery';
import { api } from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import { usePendingList } from '../outbox/usePendingChanges';
import { flattenDepartmentTree, type DepartmentNode } from './departmentTree';

/** The current org's departments in depth-first order, with unsent changes applied. */
export function useDepartmentTree(): ListQuery<DepartmentNode> {
  const { id: orgId } = useCurrentOrg();
  const query = usePendingList(
    'departments',
    useAllPages(api.endpoints.listDepartments, { orgId }),
  );
  const data = useMemo(() => query.data && flattenDepartmentTree(query.data), [query.data]);
  return { ...query, data };
}

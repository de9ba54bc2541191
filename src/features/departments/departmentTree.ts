import type { Department } from '@/src/services/api/generated';
import type { PendingRecord } from '../outbox/pendingChanges';

export interface DepartmentNode extends PendingRecord<Department> {
  /** From the top level down to the parent. */
  ancestorIds: string[];
  /** Includes the members of sub-departments. */
  memberCount: number;
}

const collator = new Intl.Collator();

/** Orders departments depth first and siblings by name. One without a listed parent is a root. */
export function flattenDepartmentTree(departments: PendingRecord<Department>[]): DepartmentNode[] {
  const ids = new Set(departments.map((department) => department.id));
  const childrenByParentId = new Map<string | null, PendingRecord<Department>[]>();
  for (const department of departments) {
    const parentId =
      department.parentId && ids.has(department.parentId) ? department.parentId : null;
    childrenByParentId.set(parentId, [...(childrenByParentId.get(parentId) ?? []), department]);
  }

  const nodes: DepartmentNode[] = [];
  /** Returns the member count of the appended subtrees. */
  function appendChildren(ancestorIds: string[]): number {
    const parentId = ancestorIds.at(-1) ?? null;
    const children = childrenByParentId.get(parentId) ?? [];
    children.sort((first, second) => collator.compare(first.name, second.name));

    let totalCount = 0;
    for (const child of children) {
      const node = { ...child, parentId, ancestorIds, memberCount: child.directMemberCount };
      nodes.push(node);
      node.memberCount += appendChildren([...ancestorIds, child.id]);
      totalCount += node.memberCount;
    }
    return totalCount;
  }

  appendChildren([]);
  return nodes;
}

/** Omits the department `rootId` and its descendants. */
export function omitSubtree(nodes: DepartmentNode[], rootId: string): DepartmentNode[] {
  return nodes.filter((node) => node.id !== rootId && !node.ancestorIds.includes(rootId));
}

import { buildDepartment } from '@/dev/testing/fixtures';
import { flattenDepartmentTree, omitSubtree } from './departmentTree';

const BRAND = buildDepartment('Brand', { parentId: 'design', directMemberCount: 3 });
const DEPARTMENTS = [
  buildDepartment('Sales'),
  BRAND,
  buildDepartment('Design', { directMemberCount: 2 }),
];

it('orders departments depth first and by name', () => {
  expect(flattenDepartmentTree(DEPARTMENTS).map((node) => node.name)).toEqual([
    'Design',
    'Brand',
    'Sales',
  ]);
});

it('includes sub-departments in memberCount', () => {
  expect(flattenDepartmentTree(DEPARTMENTS).map((node) => node.memberCount)).toEqual([5, 3, 0]);
});

it('treats a department without a listed parent as a root', () => {
  expect(flattenDepartmentTree([BRAND])).toMatchObject([{ parentId: null, ancestorIds: [] }]);
});

it('omits a department together with its descendants', () => {
  expect(omitSubtree(flattenDepartmentTree(DEPARTMENTS), 'design')).toMatchObject([
    { name: 'Sales' },
  ]);
});

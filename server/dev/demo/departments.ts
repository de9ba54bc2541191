import type { ServerContext } from '../../src/context.js';
import { createDepartment } from '../../src/modules/departments/service.js';
import { updateMember } from '../../src/modules/members/administration.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { DEMO_ORGS, type DemoOrg, type DemoPerson } from './people.js';

interface DemoDepartment {
  org: DemoOrg;
  name: string;
  parentName?: string;
  head?: DemoPerson;
  members: DemoPerson[];
}

const DEPARTMENTS: DemoDepartment[] = [
  { org: 'company', name: 'Design', head: 'leo', members: ['leo', 'noor'] },
  {
    org: 'company',
    name: 'Brand',
    parentName: 'Design',
    head: 'wei',
    members: ['wei', 'ana', 'chloe'],
  },
  { org: 'company', name: 'Packaging', parentName: 'Design', members: ['daniel'] },
  { org: 'company', name: 'Operations', head: 'maya', members: ['maya', 'priya', 'ivy'] },
  { org: 'company', name: 'Finance', parentName: 'Operations', head: 'sofia', members: ['sofia'] },
  { org: 'company', name: 'Sales', head: 'omar', members: ['omar', 'jonas'] },
  { org: 'school', name: 'Faculty', head: 'grace', members: ['grace', 'tomas', 'hannah'] },
  { org: 'school', name: 'Volunteers', head: 'maya', members: ['maya', 'sofia', 'leo'] },
];

export async function seedDepartments(serverContext: ServerContext): Promise<void> {
  const idsByName = new Map<string, string>();
  for (const { org, name, parentName, head, members } of DEPARTMENTS) {
    const context = await createDemoContext(
      serverContext,
      org,
      DEMO_ORGS[org].owner,
      120 * MINUTES_PER_DAY,
    );
    const { id } = await createDepartment(context, {
      name,
      parentId: parentName && idsByName.get(parentName),
      headId: head && getDemoId(head),
    });
    idsByName.set(name, id);
    for (const person of members) {
      await updateMember(context, getDemoId(person), { departmentId: id });
    }
  }
}

import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { ServerContext } from '../../src/context.js';
import { selectDepartments } from '../../src/modules/departments/service.js';
import { saveInvitations } from '../../src/modules/invitations/service.js';
import { createDemoContext, MINUTES_PER_DAY } from './demoContext.js';

const INVITEES = [
  {
    name: 'Nadia Petrova',
    email: 'nadia@example.com',
    department: 'Brand',
    position: 'Motion designer',
  },
  {
    name: 'Samuel Adeyemi',
    email: 'samuel@example.com',
    department: 'Sales',
    position: 'Account manager',
  },
  {
    name: 'Hannah Lindqvist',
    email: 'hannah@example.com',
    department: 'Operations',
    position: 'Workshop trainer',
  },
];

export async function seedInvitations(serverContext: ServerContext): Promise<void> {
  const context = await createDemoContext(serverContext, 'company', 'priya', 2 * MINUTES_PER_DAY);
  const departments = await selectDepartments(context).execute();
  const startDate = DateTime.fromJSDate(serverContext.clock.now())
    .plus({ weeks: 2 })
    .startOf('week');

  const invitations = INVITEES.map(({ department, ...invitee }) => ({
    ...invitee,
    id: randomUUID(),
    phone: null,
    departmentId: departments.find(({ name }) => name === department)?.id ?? null,
    hireDate: startDate.toISODate(),
    employmentType: 'full' as const,
    isOnProbation: true,
  }));
  await saveInvitations(context, invitations);
}

import { DateTime } from 'luxon';
import type { ServerContext } from '../../src/context.js';
import type { EmployeeChanges } from '../../src/modules/employees/schemas.js';
import { updateEmployee } from '../../src/modules/employees/service.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import type { DemoPerson } from './people.js';

const EMPLOYEES: [person: DemoPerson, tenureDays: number, changes?: EmployeeChanges][] = [
  ['maya', 1460],
  ['leo', 1320],
  ['sofia', 1105],
  ['wei', 940],
  ['omar', 815],
  ['priya', 610],
  ['ivy', 540],
  ['ana', 420, { employmentType: 'part' }],
  ['daniel', 305],
  ['chloe', 230, { employmentType: 'part' }],
  ['jonas', 75, { status: 'probation' }],
  ['noor', 66, { employmentType: 'intern' }],
];

export async function seedEmployees(serverContext: ServerContext): Promise<void> {
  const today = DateTime.fromJSDate(serverContext.clock.now());
  const context = await createDemoContext(serverContext, 'company', 'priya', 60 * MINUTES_PER_DAY);
  for (const [person, days, changes] of EMPLOYEES) {
    await updateEmployee(context, getDemoId(person), {
      hireDate: today.minus({ days }).toFormat('yyyy-MM-dd'),
      ...changes,
    });
  }

  const schoolContext = await createDemoContext(
    serverContext,
    'school',
    'grace',
    60 * MINUTES_PER_DAY,
  );
  for (const person of ['maya', 'sofia', 'leo'] as const) {
    await updateEmployee(schoolContext, getDemoId(person), { employmentType: 'part' });
  }
}

import type { ServerContext } from '../../src/context.js';
import { addMember } from '../../src/modules/members/service.js';
import { createOrg } from '../../src/modules/orgs/service.js';
import { createDemoUserContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { DEMO_NAMES, DEMO_ORGS, type DemoOrg, type DemoPerson } from './people.js';

async function seedOrg(context: ServerContext, key: DemoOrg, ageInDays: number): Promise<void> {
  const { name, type, owner, members } = DEMO_ORGS[key];
  const orgId = getDemoId(key);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const ownerContext = createDemoUserContext(context, owner, ageInDays * MINUTES_PER_DAY);
  await createOrg(ownerContext, {
    id: orgId,
    name,
    type,
    timeZone,
    currencyCode: 'USD',
    regionCode: 'US',
  });

  for (const [person, role, position] of members) {
    const userId = getDemoId(person);
    await addMember(ownerContext, { orgId, userId, role });
    await context.db
      .updateTable('memberships')
      .set({ position })
      .where((builder) => builder.and({ orgId, userId }))
      .execute();
  }
}

export async function seedOrgs(context: ServerContext): Promise<void> {
  const people = Object.keys(DEMO_NAMES) as DemoPerson[];
  await context.db
    .insertInto('users')
    .values(
      people.map((person, index) => ({
        id: getDemoId(person),
        displayName: DEMO_NAMES[person],
        email: `${person}@example.com`,
        phone: `+1415555${String(101 + index).padStart(4, '0')}`,
        createdAt: context.clock.now(),
      })),
    )
    .execute();

  await seedOrg(context, 'company', 700);
  await seedOrg(context, 'school', 400);
  await seedOrg(context, 'family', 200);
}

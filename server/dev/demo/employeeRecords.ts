import { DateTime } from 'luxon';
import type { ServerContext } from '../../src/context.js';
import { createPerformanceRecord } from '../../src/modules/employeeRecords/performance.js';
import { createTrainingBatch } from '../../src/modules/employeeRecords/training.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { DEMO_ORGS, type DemoOrg, type DemoPerson } from './people.js';

const TRAININGS: [
  org: DemoOrg,
  title: string,
  daysAgo: number,
  hours: number,
  attendees: DemoPerson[],
][] = [
  ['company', 'First aid at work', 12, 6, ['maya', 'ivy', 'omar']],
  ['company', 'Data protection basics', 47, 2.5, ['maya', 'sofia', 'leo', 'priya']],
  ['company', 'Giving useful feedback', 110, 8, ['maya', 'leo', 'wei']],
  ['company', 'Fire warden briefing', 190, 1.5, ['maya', 'daniel']],
  ['school', 'Child safeguarding', 30, 3, ['grace', 'tomas', 'hannah', 'maya']],
];

/** Each list starts with the previous quarter and goes back in time. */
const SCORES: [person: DemoPerson, scores: number[]][] = [
  ['maya', [92, 88, 81, 84]],
  ['leo', [89, 91, 86]],
  ['sofia', [94, 90]],
  ['wei', [87, 78]],
  ['omar', [76, 83]],
];
const COMMENTS = [
  'Kept every deadline through a busy quarter and helped new colleagues settle in.',
  'Clients and colleagues praise the clear, early updates.',
  'Good results. Next step: delegate more of the routine work.',
  'A steady quarter with no surprises.',
];

export async function seedEmployeeRecords(serverContext: ServerContext): Promise<void> {
  const today = DateTime.fromJSDate(serverContext.clock.now());
  for (const [org, title, days, hours, attendees] of TRAININGS) {
    const context = await createDemoContext(
      serverContext,
      org,
      DEMO_ORGS[org].owner,
      days * MINUTES_PER_DAY,
    );
    const records = attendees.map((person) => ({ userId: getDemoId(person) }));
    await createTrainingBatch(context, {
      title,
      hours,
      records,
      date: today.minus({ days }).toFormat('yyyy-MM-dd'),
    });
  }

  for (const [personIndex, [person, scores]] of SCORES.entries()) {
    for (const [index, score] of scores.entries()) {
      const quarterEnd = today.minus({ quarters: index + 1 }).endOf('quarter');
      const context = await createDemoContext(
        serverContext,
        'company',
        'maya',
        today.diff(quarterEnd).as('minutes'),
      );
      const comment = COMMENTS[(personIndex + index) % COMMENTS.length];
      await createPerformanceRecord(context, {
        userId: getDemoId(person),
        period: quarterEnd.toFormat("'Q'q yyyy"),
        score,
        comment,
      });
    }
  }
}

import type { ServerContext } from '../../src/context.js';
import type { CandidateStage } from '../../src/db/generated.js';
import { createCandidate } from '../../src/modules/recruitment/candidates.js';
import { createJobOpening, updateJobOpening } from '../../src/modules/recruitment/jobOpenings.js';
import { createDemoContext, MINUTES_PER_DAY } from './demoContext.js';
import { createPdf, storeDemoFile } from './media.js';
import { DEMO_ORGS, type DemoOrg } from './people.js';

interface DemoOpening {
  org: DemoOrg;
  title: string;
  headcount: number;
  ageInDays: number;
  isClosed?: boolean;
  candidates: [
    name: string,
    stage: CandidateStage,
    daysAgo: number,
    rating?: number,
    notes?: string,
  ][];
}

const OPENINGS: DemoOpening[] = [
  {
    org: 'company',
    title: 'Product designer',
    headcount: 2,
    ageInDays: 21,
    candidates: [
      [
        'Nora Berg',
        'applied',
        3,
        4,
        'Strong packaging portfolio. Ask about the refill system she led.',
      ],
      ['Kenji Sato', 'applied', 2, 5],
      ['Tom Reyes', 'applied', 0],
      ['Amara Diallo', 'screening', 5, 3],
      ['Felix Wagner', 'screening', 2, 4],
      ['Lucia Ferraro', 'interview', 4, 4, 'Clear thinker. Second round with Leo and Wei.'],
      ['Ravi Patel', 'interview', 1, 3],
      ['Elin Strand', 'offer', 2, 5, 'Can start next month.'],
      ['Marcus Bell', 'rejected', 9, 2, 'Looking for a motion design role.'],
    ],
  },
  {
    org: 'company',
    title: 'Account executive',
    headcount: 2,
    ageInDays: 34,
    candidates: [
      ['Yasmin Farouk', 'applied', 1],
      ['Peter Novak', 'interview', 3, 4],
      ['Camila Ortiz', 'hired', 6, 5],
    ],
  },
  {
    org: 'company',
    title: 'Summer intern',
    headcount: 1,
    ageInDays: 100,
    isClosed: true,
    candidates: [
      ['Mina Park', 'hired', 80, 5],
      ['Sam Ellis', 'rejected', 84, 3],
    ],
  },
  {
    org: 'school',
    title: 'Music teacher',
    headcount: 1,
    ageInDays: 14,
    candidates: [
      ['Irene Costa', 'applied', 2],
      ['Owen Price', 'interview', 4, 4],
    ],
  },
];

export async function seedRecruitment(serverContext: ServerContext): Promise<void> {
  for (const { org, title, headcount, ageInDays, isClosed, candidates } of OPENINGS) {
    const { owner } = DEMO_ORGS[org];
    const openingContext = await createDemoContext(
      serverContext,
      org,
      owner,
      ageInDays * MINUTES_PER_DAY,
    );
    const { id: openingId } = await createJobOpening(openingContext, { title, headcount });

    for (const [index, [name, stage, daysAgo, rating, notes]] of candidates.entries()) {
      const context = await createDemoContext(serverContext, org, owner, daysAgo * MINUTES_PER_DAY);
      const lines = [`Applying for: ${title}`, 'Portfolio and references on request.'];
      const resume = rating
        ? await storeDemoFile(context, await createPdf(`${name} CV.pdf`, lines))
        : undefined;
      await createCandidate(context, {
        openingId,
        name,
        stage,
        rating,
        notes,
        phone: `+1415555016${index}`,
        resumeUrl: resume?.url,
      });
    }
    if (isClosed) await updateJobOpening(openingContext, openingId, { open: false });
  }
}

import type { ServerContext } from '../../src/context.js';
import type { NewArticle } from '../../src/modules/articles/schemas.js';
import { createArticle } from '../../src/modules/articles/service.js';
import { createDemoContext, MINUTES_PER_DAY } from './demoContext.js';
import { drawLandscape, storeDemoFile } from './media.js';
import type { DemoOrg, DemoPerson } from './people.js';

interface DemoArticle extends NewArticle {
  org: DemoOrg;
  author: DemoPerson;
  daysAgo: number;
  coverHue?: number;
}

const QUARTER_PLAN = `Three goals, two new hires and a move to the fourth floor.

## Three goals

1. Ship the **spring range** for Harbor Foods.
2. Move every carton to recycled board.
3. Answer each new brief within *two days*.

> We would rather do three things well than ten things nearly.

## Budget

| Area | Owner | Amount |
| --- | --- | ---: |
| Spring range | Leo | $48,000 |
| Hiring | Priya | $12,500 |
| The move | Maya | $9,200 |

## Naming your files

Start each file name with the client, such as \`harbor\`:

\`\`\`
harbor_spring-range_v03.pdf
\`\`\`

Questions? [Write to Sofia](mailto:sofia@example.com).`;

const ARTICLES: DemoArticle[] = [
  {
    org: 'company',
    author: 'sofia',
    daysAgo: 1,
    coverHue: 205,
    isPinned: true,
    notifiesMembers: true,
    title: 'Our plan for the quarter',
    bodyMarkdown: QUARTER_PLAN,
  },
  {
    org: 'company',
    author: 'maya',
    daysAgo: 3,
    coverHue: 140,
    title: 'What the new packaging rules mean for us',
    bodyMarkdown:
      'Every pack will need a label that says how to recycle it.\n\n## What changes\n\n- Mixed materials must come apart by hand\n- Inks must be listed on the spec sheet\n\nDaniel has updated the templates.',
  },
  {
    org: 'company',
    author: 'priya',
    daysAgo: 21,
    coverHue: 18,
    title: 'Five things we learned at the trade fair',
    bodyMarkdown:
      'We came home with sore feet and forty new contacts.\n\n1. Samples beat brochures\n2. Buyers ask about lead time first\n3. Refill packs are everywhere\n4. A corner stand is worth the price\n5. Bring more tape',
  },
  {
    org: 'company',
    author: 'maya',
    daysAgo: 30,
    coverHue: 255,
    title: 'New opening hours',
    bodyMarkdown:
      'The studio now opens at **8:00** and closes at **19:00**. Your badge works at the side door outside those hours.',
  },
  {
    org: 'company',
    author: 'maya',
    daysAgo: 0,
    isPublished: false,
    title: 'Moving day: what to pack',
    bodyMarkdown:
      'Crates arrive the day before we move.\n\n## Your desk\n\n- Label each crate with your **name**\n- Leave monitors plugged in\n- Take plants home',
  },
  {
    org: 'school',
    author: 'grace',
    daysAgo: 2,
    coverHue: 165,
    isPinned: true,
    title: 'The science fair is back',
    bodyMarkdown:
      'Every class shows one experiment in the main hall.\n\nFamilies are welcome from **14:00**.',
  },
  {
    org: 'school',
    author: 'sofia',
    daysAgo: 9,
    coverHue: 35,
    title: 'The library has 200 new books',
    bodyMarkdown: 'Thank you to everyone who baked, bought and carried at the book sale.',
  },
  {
    org: 'family',
    author: 'david',
    daysAgo: 4,
    coverHue: 190,
    title: 'Our week at the lake',
    bodyMarkdown:
      'The cabin is booked.\n\n| Who | Brings |\n| --- | --- |\n| Lily | Board games |\n| Grandma | Dumplings |',
  },
];

export async function seedArticles(serverContext: ServerContext): Promise<void> {
  for (const { org, author, daysAgo, coverHue, ...fields } of ARTICLES) {
    const context = await createDemoContext(serverContext, org, author, daysAgo * MINUTES_PER_DAY);
    const cover = coverHue
      ? await storeDemoFile(context, await drawLandscape('cover.jpg', coverHue))
      : null;
    await createArticle(context, { isPublished: true, coverUrl: cover?.url, ...fields });
  }
}

import sharp from 'sharp';
import type { MemberContext, ServerContext } from '../../src/context.js';
import { advanceReadMark } from '../../src/modules/community/boardSummary.js';
import { createPost, setPostHidden } from '../../src/modules/community/service.js';
import { updateWebsite } from '../../src/modules/website/service.js';
import { createDemoContext, MINUTES_PER_DAY } from './demoContext.js';
import { storeDemoFile } from './media.js';

const STUDIO_ACCENT_COLOR = '#0A7C86';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <rect width="400" height="400" fill="#0B3B44"/>
  <path d="M105 295V105l190 190V105" fill="none" stroke="#FFD98A" stroke-width="44" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

const SERVICES = `We are a small team of designers and makers. We take a product from its first sketch to the shelf.

## Brand identity
Names, logos and the rules that keep them looking right.

## Packaging
Cartons, labels and refill packs, on **recycled board** wherever we can.

## Print management
We find the printer, check the proofs and watch the first run.`;

const CONTACT_DETAILS = `**Northfield Studio**
18 Canal Street, third floor
[hello@example.com](mailto:hello@example.com) · [+1 415 555 0100](tel:+14155550100)

| Day | Open |
| --- | ---: |
| Monday to Thursday | 8:00–19:00 |
| Friday | 8:00–16:00 |
| Saturday | By appointment |`;

const POSTS = [
  {
    hoursAgo: 290,
    authorName: 'Marta Kowalski',
    text: 'We met at the trade fair. The sample box arrived today and it is lovely.',
  },
  {
    hoursAgo: 170,
    authorName: 'Jonas Weber',
    text: 'Thank you for showing our students around the studio.',
  },
  {
    hoursAgo: 100,
    authorName: 'Best Deals',
    text: 'Get 10,000 followers overnight!!! Message us now.',
    isHidden: true,
  },
  {
    hoursAgo: 75,
    authorName: 'Hana Novak',
    text: 'The new cartons reached our shops this week. Customers keep asking who made them.',
  },
  {
    hoursAgo: 20,
    authorName: 'Sam Brooks',
    text: 'Do you take small orders? We need about 500 labels for our honey.',
  },
  {
    hoursAgo: 5,
    authorName: 'Aiko Mori',
    text: 'I loved your talk on refill packs. Will there be another open evening?',
  },
  {
    hoursAgo: 1,
    authorName: 'Ravi Patel',
    text: 'Are you taking interns this summer? I study product design.',
    awaitsReview: true,
  },
];

function drawPackaging(hue: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="760">
    <rect width="900" height="760" fill="hsl(${hue}, 60%, 88%)"/>
    <rect y="600" width="900" height="160" fill="hsl(${hue}, 48%, 79%)"/>
    <path d="M420 230l70-45v420l-70 45z" fill="hsl(${hue}, 52%, 28%)"/>
    <path d="M170 230l70-45h250l-70 45z" fill="hsl(${hue}, 48%, 54%)"/>
    <rect x="170" y="230" width="250" height="420" fill="hsl(${hue}, 54%, 40%)"/>
    <circle cx="295" cy="385" r="72" fill="#FFD98A"/>
    <path d="M230 520h130M255 560h80" stroke="white" stroke-width="16" stroke-linecap="round"/>
    <rect x="560" y="350" width="160" height="60" rx="14" fill="hsl(${hue}, 52%, 24%)"/>
    <rect x="540" y="400" width="200" height="265" rx="36" fill="white"/>
    <rect x="540" y="470" width="200" height="130" fill="hsl(${hue}, 62%, 58%)"/>
    <circle cx="640" cy="535" r="36" fill="#FFD98A"/>
  </svg>`;
}

async function storeDrawing(context: MemberContext, svg: string): Promise<string> {
  const content = await sharp(Buffer.from(svg)).png().toBuffer();
  const { url } = await storeDemoFile(context, { name: 'drawing.png', mime: 'image/png', content });
  return url;
}

async function seedStudioWebsite(context: MemberContext): Promise<void> {
  const images: string[] = [];
  for (const hue of [14, 150, 225]) {
    images.push(`![A carton and a jar](${await storeDrawing(context, drawPackaging(hue))})`);
  }
  const recentWork = [
    'Three flavours, one family: the spring range for Harbor Foods.',
    ...images,
    '> “They understood our shelves better than we did.”\n> **Hana Novak**, Harbor Foods',
  ];

  await updateWebsite(context, {
    intro:
      'Packaging and brand design for people who make good food. Made to stand out, and to be recycled.',
    logoUrl: await storeDrawing(context, LOGO_SVG),
    accentColor: STUDIO_ACCENT_COLOR,
    sections: [
      { heading: 'What we do', bodyMarkdown: SERVICES },
      { heading: 'Our work', bodyMarkdown: recentWork.join('\n\n') },
      { heading: 'Visit us', bodyMarkdown: CONTACT_DETAILS },
    ],
    published: true,
    reviewsPosts: true,
  });
}

async function seedStudioPosts(serverContext: ServerContext): Promise<void> {
  for (const { hoursAgo, isHidden, awaitsReview = false, ...newPost } of POSTS) {
    const context = await createDemoContext(serverContext, 'company', 'maya', hoursAgo * 60);
    const website = { orgId: context.orgId, reviewsPosts: awaitsReview };
    const post = await createPost(context, website, newPost);
    if (isHidden) await setPostHidden(context, post.id, true);
    if (hoursAgo > 24) await advanceReadMark(context, post.createdAt);
  }
}

export async function seedWebsite(context: ServerContext): Promise<void> {
  await seedStudioWebsite(
    await createDemoContext(context, 'company', 'maya', 20 * MINUTES_PER_DAY),
  );
  await seedStudioPosts(context);

  await updateWebsite(await createDemoContext(context, 'school', 'grace', MINUTES_PER_DAY), {
    intro: 'A friendly primary school by the river, for children from 5 to 11.',
    accentColor: '#FFC933',
    sections: [
      {
        heading: 'Open days',
        bodyMarkdown: 'Visit a lesson on the **first Friday** of any month.',
      },
    ],
  });
}

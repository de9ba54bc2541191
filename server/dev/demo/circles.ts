import type { ServerContext } from '../../src/context.js';
import { createComment } from '../../src/modules/circles/comments.js';
import { setLike } from '../../src/modules/circles/likes.js';
import { createPost } from '../../src/modules/circles/posts.js';
import { createDemoContext } from './demoContext.js';
import { drawLandscape, storeDemoFile } from './media.js';
import type { DemoOrg, DemoPerson } from './people.js';

const COMMENT_INTERVAL_MINUTES = 12;

interface DemoPost {
  org: DemoOrg;
  author: DemoPerson;
  hoursAgo: number;
  text: string;
  imageHues: number[];
  likers: DemoPerson[];
  comments: [author: DemoPerson, text: string][];
}

const POSTS: DemoPost[] = [
  {
    org: 'company',
    author: 'priya',
    hoursAgo: 2,
    text: 'Twelve of us made it to the top. Same trail in April?',
    imageHues: [200, 140, 20, 265, 170, 330],
    likers: ['maya', 'leo', 'wei', 'ana', 'omar', 'ivy', 'noor'],
    comments: [
      ['leo', 'Count me in.'],
      ['wei', 'My legs say May.'],
    ],
  },
  {
    org: 'company',
    author: 'omar',
    hoursAgo: 25,
    text: 'The view from the Harbor Foods office. I may never come back.',
    imageHues: [30],
    likers: ['sofia', 'jonas', 'chloe'],
    comments: [],
  },
  {
    org: 'company',
    author: 'maya',
    hoursAgo: 52,
    text: 'Four prints for the new meeting room. Which one gets the big wall?',
    imageHues: [215, 100, 350, 45],
    likers: ['ana', 'wei'],
    comments: [
      ['ana', 'The blue one.'],
      ['daniel', 'Green, to match the plants.'],
      ['chloe', 'Why not all four?'],
      ['maya', 'All four it is.'],
    ],
  },
  {
    org: 'company',
    author: 'noor',
    hoursAgo: 98,
    text: 'First week done. Thank you all for answering my hundred questions!',
    imageHues: [],
    likers: ['maya', 'priya', 'wei'],
    comments: [['wei', 'Keep them coming.']],
  },
  {
    org: 'school',
    author: 'hannah',
    hoursAgo: 6,
    text: 'Year 4 painted mountains today.',
    imageHues: [280, 120, 10],
    likers: ['grace', 'maya'],
    comments: [['tomas', 'Next lesson: how they were formed.']],
  },
  {
    org: 'family',
    author: 'lily',
    hoursAgo: 20,
    text: 'Sunrise from the school trip!',
    imageHues: [15],
    likers: ['maya', 'david', 'meihua'],
    comments: [['meihua', '真漂亮！多穿点衣服。']],
  },
];

async function seedPost(serverContext: ServerContext, post: DemoPost): Promise<void> {
  const { org, text } = post;
  let minutesAgo = post.hoursAgo * 60;
  const authorContext = await createDemoContext(serverContext, org, post.author, minutesAgo);
  const imageUrls: string[] = [];
  for (const hue of post.imageHues) {
    const image = await storeDemoFile(authorContext, await drawLandscape('photo.jpg', hue));
    imageUrls.push(image.url);
  }
  const { id } = await createPost(authorContext, { text, imageUrls });

  for (const liker of post.likers) {
    await setLike(await createDemoContext(serverContext, org, liker, minutesAgo), id, true);
  }
  for (const [author, commentText] of post.comments) {
    minutesAgo -= COMMENT_INTERVAL_MINUTES;
    const context = await createDemoContext(serverContext, org, author, minutesAgo);
    await createComment(context, id, { text: commentText });
  }
}

export async function seedCircles(context: ServerContext): Promise<void> {
  for (const post of POSTS) await seedPost(context, post);
}

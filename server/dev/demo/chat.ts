import type { ServerContext } from '../../src/context.js';
import { createConversation, updateConversation } from '../../src/modules/chat/conversations.js';
import { setReaction } from '../../src/modules/chat/messageChanges.js';
import { markConversationRead } from '../../src/modules/chat/readMarks.js';
import { postMessage } from '../../src/modules/chat/service.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { createPdf, drawLandscape, storeDemoFile, type DemoFile } from './media.js';
import { DEMO_NAMES, DEMO_ORGS, type DemoOrg, type DemoPerson } from './people.js';

interface MessageOptions {
  createFile?: () => Promise<DemoFile>;
  quotesPrevious?: boolean;
  likedBy?: DemoPerson[];
}

interface DemoConversation {
  org: DemoOrg;
  title?: string;
  /** The first person creates the conversation. */
  people: [DemoPerson, ...DemoPerson[]];
  lastMessageMinutesAgo: number;
  unreadCount?: number;
  isMuted?: boolean;
  messages: [sender: DemoPerson, text: string, options?: MessageOptions][];
}

const MESSAGE_INTERVAL_MINUTES = 3;

const CONVERSATIONS: DemoConversation[] = [
  {
    org: 'company',
    title: 'Spring launch',
    people: ['maya', 'leo', 'wei', 'sofia', 'omar', 'ana', 'ivy', 'chloe'],
    lastMessageMinutesAgo: 3,
    unreadCount: 3,
    messages: [
      [
        'leo',
        '',
        {
          createFile: () =>
            createPdf('Launch brief.pdf', [
              'Launch date: March 18.',
              'Three recycled cartons for Harbor Foods.',
              'Proofs go to the print shop in February.',
            ]),
        },
      ],
      ['leo', '@Maya Chen can you check the brief?', { likedBy: ['wei', 'sofia'] }],
      ['maya', 'On it. Notes by noon.', { quotesPrevious: true }],
      ['wei', '', { createFile: () => drawLandscape('Carton artwork.jpg', 205) }],
      ['wei', 'First pass at the carton artwork.'],
      ['leo', '@Maya Chen is Room A free at 11?'],
    ],
  },
  {
    org: 'company',
    people: ['maya', 'priya'],
    lastMessageMinutesAgo: 29,
    unreadCount: 1,
    messages: [
      ['priya', 'Kenji can come in for an interview this week.'],
      ['maya', 'Great. Would two o’clock suit you both?'],
      ['priya', 'Thanks, that works for me'],
    ],
  },
  {
    org: 'company',
    title: 'Everyone',
    people: ['maya', ...DEMO_ORGS.company.members.slice(1).map(([person]) => person)],
    lastMessageMinutesAgo: 54,
    isMuted: true,
    messages: [
      [
        'maya',
        'The new door badges are ready at the front desk.',
        { likedBy: ['leo', 'ana', 'ivy'] },
      ],
      ['daniel', 'Do the old ones still work this week?'],
      ['maya', 'Yes, until Friday evening.', { quotesPrevious: true }],
      ['sofia', 'The travel policy is at https://example.com/travel'],
    ],
  },
  {
    org: 'company',
    people: ['maya', 'omar'],
    lastMessageMinutesAgo: MINUTES_PER_DAY,
    messages: [['omar', 'Harbor Foods would like to visit on Thursday.']],
  },
  {
    org: 'company',
    title: 'Design',
    people: ['leo', 'maya', 'wei', 'ana', 'noor'],
    lastMessageMinutesAgo: MINUTES_PER_DAY + 40,
    messages: [
      ['ana', 'Does anyone have a photo from the offsite?'],
      ['maya', '', { createFile: () => drawLandscape('Offsite.jpg', 140), likedBy: ['ana'] }],
    ],
  },
  {
    org: 'company',
    people: ['maya', 'sofia'],
    lastMessageMinutesAgo: 2 * MINUTES_PER_DAY,
    messages: [
      ['maya', 'Could you send the numbers for the quarter?'],
      [
        'sofia',
        '',
        {
          createFile: () =>
            createPdf('Q1 budget.pdf', [
              'Salaries: $148,000',
              'Print and materials: $22,500',
              'Travel: $6,000',
            ]),
        },
      ],
    ],
  },
  {
    org: 'company',
    people: ['maya', 'wei'],
    lastMessageMinutesAgo: 3 * MINUTES_PER_DAY,
    messages: [
      ['wei', '请提交报销单据，谢谢！'],
      ['maya', 'See you at the workshop'],
    ],
  },
  {
    org: 'company',
    title: 'Sales',
    people: ['omar', 'maya', 'jonas', 'sofia'],
    lastMessageMinutesAgo: 4 * MINUTES_PER_DAY,
    messages: [['omar', 'Harbor Foods signed', { likedBy: ['maya', 'jonas', 'sofia'] }]],
  },
  {
    org: 'school',
    title: 'Science fair',
    people: ['grace', 'tomas', 'hannah', 'maya', 'leo', 'sofia'],
    lastMessageMinutesAgo: 75,
    unreadCount: 3,
    messages: [
      ['grace', 'The hall is ours on the 22nd.'],
      ['tomas', 'We have 31 projects so far.'],
      ['hannah', 'Could two parents help with the tables?'],
    ],
  },
  {
    org: 'family',
    title: 'Home',
    people: ['maya', 'david', 'lily', 'meihua'],
    lastMessageMinutesAgo: 190,
    messages: [
      ['meihua', '周日来吃饺子吧。', { likedBy: ['lily', 'david'] }],
      ['david', 'We’ll bring dessert.'],
    ],
  },
];

async function seedConversation(context: ServerContext, demo: DemoConversation): Promise<void> {
  const { org, title, people, messages, unreadCount = 0 } = demo;
  let minutesAgo = demo.lastMessageMinutesAgo + messages.length * MESSAGE_INTERVAL_MINUTES;
  const creatorContext = await createDemoContext(context, org, people[0], minutesAgo);
  const { id: conversationId, lastSequenceNumber } = await createConversation(creatorContext, {
    kind: title ? 'group' : 'direct',
    title,
    memberIds: people.map(getDemoId),
  });
  if (demo.isMuted) await updateConversation(creatorContext, conversationId, { isMuted: true });

  let previousId: string | undefined;
  for (const [sender, text, { createFile, quotesPrevious, likedBy = [] } = {}] of messages) {
    minutesAgo -= MESSAGE_INTERVAL_MINUTES;
    const senderContext = await createDemoContext(context, org, sender, minutesAgo);
    const { id: messageId } = await postMessage(senderContext, {
      conversationId,
      text,
      attachment: createFile && (await storeDemoFile(senderContext, await createFile())),
      quoteId: quotesPrevious ? previousId : null,
      mentionIds: people.filter((person) => text.includes(`@${DEMO_NAMES[person]}`)).map(getDemoId),
    });
    previousId = messageId;

    for (const person of likedBy) {
      const personContext = await createDemoContext(context, org, person);
      await setReaction(personContext, { conversationId, messageId, type: 'like' }, true);
    }
  }

  const sequenceNumber = lastSequenceNumber + messages.length - unreadCount;
  for (const person of people) {
    const personContext = await createDemoContext(context, org, person);
    await markConversationRead(personContext, { conversationId, sequenceNumber });
  }
}

export async function seedChat(context: ServerContext): Promise<void> {
  for (const conversation of CONVERSATIONS) await seedConversation(context, conversation);
}

import type { ServerContext } from '../../src/context.js';
import { createConversation } from '../../src/modules/chat/conversations.js';
import { createNote, shareNote } from '../../src/modules/notes/service.js';
import {
  createDemoContext,
  createDemoUserContext,
  getDemoId,
  MINUTES_PER_DAY,
} from './demoContext.js';

/** Longer than a chat message, so that sharing it asks the user to shorten it. */
const CRATE_LIST = Array.from(
  { length: 110 },
  (_, index) =>
    `Crate ${index + 1}: sample archive, goes to shelf ${Math.floor(index / 6) + 1} upstairs`,
).join('\n');

const NOTES = [
  {
    minutesAgo: 35,
    title: 'Office move checklist',
    body: 'Book the freight lift for Friday morning.\nAsk Daniel how many crates the sample room needs.\nOrder 12 door badges.\n\nThe movers want the floor plan a week ahead.',
    tags: ['Work', 'Move'],
  },
  {
    minutesAgo: MINUTES_PER_DAY,
    title: 'Team lunch ideas',
    body: 'The noodle bar on Fifth has a room for 14. Omar knows a Lebanese place that delivers.',
    tags: ['Work', 'Ideas'],
  },
  {
    minutesAgo: 3 * MINUTES_PER_DAY,
    title: 'Grandma’s dumplings',
    body: '500 g flour, 260 ml cold water. Rest the dough for an hour.\nPork, cabbage, ginger and more sesame oil than seems right.',
    tags: ['Home'],
  },
  { minutesAgo: 5 * MINUTES_PER_DAY, title: 'Crate inventory', body: CRATE_LIST, tags: ['Move'] },
  {
    minutesAgo: 12 * MINUTES_PER_DAY,
    title: 'Gifts for Lily',
    body: 'Watercolour set, a head torch, the next book in her series.',
    tags: ['Home', 'Ideas'],
  },
];

export async function seedNotes(context: ServerContext): Promise<void> {
  for (const { minutesAgo, ...note } of NOTES) {
    await createNote(createDemoUserContext(context, 'maya', minutesAgo), note);
  }

  const senderContext = await createDemoContext(context, 'company', 'maya', 6 * MINUTES_PER_DAY);
  const chat = await createConversation(senderContext, {
    kind: 'direct',
    memberIds: [getDemoId('daniel')],
  });
  await shareNote(senderContext, chat.id, {
    title: 'Packing the sample room',
    text: 'Keep this year’s samples together.\nRecycle anything older than three years.\nCount the crates before Friday.',
  });
}

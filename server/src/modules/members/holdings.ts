import { z } from 'zod';
import type { MemberContext } from '../../context.js';

const MAX_NAME_COUNT = 5;

export const holdingSchema = z
  .object({
    kind: z.enum([
      'tasks',
      'approvalSteps',
      'approvalTemplates',
      'customers',
      'departments',
      'groups',
      'events',
      'equipment',
    ]),
    count: z.int(),
    names: z
      .array(z.string())
      .meta({ description: 'Some of the records. Empty for private ones.' }),
  })
  .meta({ id: 'Holding' });
/** The records of one kind for which a member is responsible. */
export type Holding = z.infer<typeof holdingSchema>;

/** The end of the membership of `userId`, whose holdings go to the active member `successorId`. */
export interface Departure {
  userId: string;
  successorId: string;
}

/** For records that an admin may read. */
export function summarizeHolding(kind: Holding['kind'], records: { name: string }[]): Holding {
  const names = records.map(({ name }) => name).sort();
  return { kind, count: names.length, names: names.slice(0, MAX_NAME_COUNT) };
}

export async function listHoldings(context: MemberContext, userId: string): Promise<Holding[]> {
  const holdings = await Promise.all(
    context.modules.flatMap((module) => module.listHoldings?.(context, userId) ?? []),
  );
  return holdings.flat().filter(({ count }) => count > 0);
}

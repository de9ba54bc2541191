import type { TemplateKind } from '../../src/modules/approvals/templateSchemas.js';
import type { DemoPerson } from './people.js';

export interface DemoRequest {
  kind: TemplateKind;
  /** Without the dates, which are those of the day. */
  values: Record<string, string>;
  isPending?: boolean;
}

/** `in` and `out` are local times, or null for none. `note`, `latOffset` and `isOffline` apply to the In. */
export interface DemoDay {
  in?: string | null;
  out?: string | null;
  note?: string;
  latOffset?: number;
  isOffline?: boolean;
  request?: DemoRequest;
}

const ABSENT_DAY = { in: null, out: null };

/** By person and index of the workday, counted back from the latest one. */
export const IRREGULAR_DAYS: Partial<Record<DemoPerson, Record<number, DemoDay>>> = {
  maya: {
    1: { in: '09:12:41', out: null },
    2: {
      in: '12:58:09',
      request: { kind: 'leave', values: { portion: 'morning', reason: 'Dentist' } },
    },
    4: { note: 'Viewing the fourth floor' },
    7: {
      out: null,
      request: {
        kind: 'correction',
        values: { kind: 'out', time: '18:10', reason: 'My phone was flat' },
      },
    },
  },
  leo: { 0: { in: '09:17:22' }, 3: { in: '09:26:05' }, 8: { in: '09:09:48' } },
  wei: { 0: { latOffset: 0.00279 }, 1: { latOffset: 0.00279 } },
  ana: { 0: ABSENT_DAY, 1: ABSENT_DAY, 5: { out: '16:02:30' } },
  omar: {
    0: { in: '07:40:12', note: 'Visiting Harbor Foods' },
    1: { note: 'Visiting Harbor Foods' },
    6: { note: 'Trade fair' },
  },
  ivy: { 0: { note: 'Print shop' }, 1: { note: 'Print shop' } },
  sofia: { 0: { in: '07:52:37' } },
  jonas: {
    1: { in: '08:54:16', isOffline: true },
    3: {
      out: null,
      request: {
        kind: 'correction',
        values: { kind: 'out', time: '18:20', reason: 'Left from a client dinner' },
        isPending: true,
      },
    },
  },
  chloe: {
    1: {
      ...ABSENT_DAY,
      request: { kind: 'leave', values: { portion: 'full', reason: 'Moving house' } },
    },
  },
  noor: { 2: { out: '17:21:54' } },
};

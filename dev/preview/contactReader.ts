import type { ContactAccess, ContactReader, PhoneContact } from '@/src/services/device/types';
import { getPreviewSetting, isPermissionDenied } from './settings';

type ContactRow = [name: string, company: string, phone: string, email: string];

/** Under limited access, the number of contacts that each use of the system picker shares. */
const SHARED_COUNT_STEP = 4;

/** Includes a demo customer, one number in two spellings, a missing and an unparsable number. */
const ADDRESS_BOOK: ContactRow[] = [
  ['Abigail Stone', 'Stone Mill Granola', '(415) 555-0171', 'abigail@example.com'],
  ['Bruno Costa', 'Costa Seafood', '+1 510 555 0172', 'bruno@example.com'],
  ['Bruno (work)', 'Costa Seafood', '510.555.0172', ''],
  ['Carmen Ortiz', '', '415-555-0173', ''],
  ['Devon Price', 'Wildflower Soap', '', 'devon@example.com'],
  ['Eleanor Hughes', 'Thames Paper', '+44 20 7946 0958', 'eleanor@example.com'],
  ['Front desk', '', '2041', ''],
  ['Hana Novak', 'Harbor Foods', '(415) 555-0142', 'hana@example.com'],
  ['Isaac Feldman', 'Feldman Deli', '(212) 555-0174', 'isaac@example.com'],
  ['Mom', '', '(650) 555-0175', ''],
  ['Nadia Karimi', 'Pistachio House', '(408) 555-0176', 'nadia@example.com'],
  ['Renée Fontaine', 'Atelier Fontaine', '+33 1 99 00 12 34', 'renee@example.com'],
  ['Tariq Mansour', 'Cedar Imports', '(628) 555-0177', ''],
  ['王建国', '东方包装', '(415) 555-0178', ''],
];
const GIVEN_NAMES = ['Alex', 'Bianca', 'Chidi', 'Dara', 'Elif', 'Felix', 'Mina', 'Ravi', 'Zoë'];
const FAMILY_NAMES = ['Adler', 'Brooks', 'Castro', 'Dunn', 'Ito', 'Khan', 'Moreau', 'Park'];
const COMPANIES = ['Alder Foods', 'Bluebird Press', '', 'Canyon Supply', 'Dockside Market'];

function generateContactRow(index: number): ContactRow {
  return [
    `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
    COMPANIES[index % COMPANIES.length] ?? '',
    `(555) ${2_000_000 + index}`,
    `contact${index}@example.com`,
  ];
}

function listContacts(): PhoneContact[] {
  const generatedCount = getPreviewSetting('contacts');
  const rows = generatedCount
    ? Array.from({ length: Number(generatedCount) }, (_, index) => generateContactRow(index)).sort()
    : ADDRESS_BOOK;
  return rows.map(([name, company, phone, email], index) => ({
    id: String(index),
    name,
    company,
    phone,
    email,
  }));
}

export function createBrowserContactReader(): ContactReader {
  let access: ContactAccess = 'undetermined';
  let sharedCount = SHARED_COUNT_STEP;

  return {
    getAccess: async () => access,
    async requestAccess() {
      if (isPermissionDenied('contacts')) access = 'denied';
      else access = isPermissionDenied('all-contacts') ? 'limited' : 'granted';
    },
    async extendLimitedAccess() {
      sharedCount += SHARED_COUNT_STEP;
    },
    async readContacts() {
      if (access === 'granted') return listContacts();
      if (access === 'limited') return listContacts().slice(0, sharedCount);
      throw new Error(`Expected access "granted" or "limited", found "${access}"`);
    },
  };
}

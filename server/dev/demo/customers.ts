import { v5 as createNameBasedUuid } from 'uuid';
import type { ServerContext } from '../../src/context.js';
import { setBookAccess } from '../../src/modules/customers/accessSettings.js';
import { addCustomers } from '../../src/modules/customers/bulkInsert.js';
import { createCustomerNote } from '../../src/modules/customers/notes.js';
import type { CustomerNote } from '../../src/modules/customers/schemas.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { DEMO_ORGS, type DemoOrg, type DemoPerson } from './people.js';

type DemoCustomer = [name: string, company: string, owner: DemoPerson, tags: string[]];

const COMPANY_CUSTOMERS: DemoCustomer[] = [
  ['Hana Novak', 'Harbor Foods', 'omar', ['Key account', 'Retail']],
  ['Aisha Bello', 'Juniper Tea House', 'jonas', ['Lead']],
  ['Andrés Molina', 'Molina Olive Oil', 'omar', ['Wholesale']],
  ['Beatrice Lang', 'Lang & Daughters', 'maya', ['Key account']],
  ['Callum Reid', 'Tidewater Brewing', 'jonas', []],
  ['Dana Whitaker', 'Fern Botanicals', 'omar', ['Retail']],
  ['Émile Laurent', 'Maison Laurent', 'jonas', ['Lead', 'Trade fair']],
  ['Farah Siddiqui', 'Saffron Pantry', 'omar', ['Wholesale']],
  ['Gus Petrakis', 'Harbor Foods', 'omar', ['Key account']],
  ['Ingrid Solberg', 'Fjord Outdoor', 'jonas', ['Retail']],
  ['Jamal Carter', 'Copperline Coffee', 'maya', ['Trade fair']],
  ['Keiko Mori', 'Mori Stationery', 'omar', ['Retail']],
  ['Lucas Ferreira', 'Brightside Juice', 'jonas', ['Lead']],
  ['Marta Kowalska', 'Amber Candle Co.', 'leo', []],
  ['Nikhil Rao', 'Orchard Market', 'omar', ['Key account', 'Wholesale']],
  ['Rosa Delgado', 'Delgado Bakery', 'jonas', ['Retail']],
  ['Theo Brandt', 'Paperkite Toys', 'omar', ['Trade fair']],
  ['林晓燕', '青山茶业', 'maya', ['Wholesale']],
];
const SCHOOL_CUSTOMERS: DemoCustomer[] = [
  ['Paula Jennings', 'Riverside Library', 'grace', ['Partner']],
  ['Victor Osei', 'City Science Museum', 'tomas', ['Field trips']],
];
const FAMILY_CUSTOMERS: DemoCustomer[] = [['Sam Porter', 'Porter Plumbing', 'david', ['Home']]];

/** The company's contact log, oldest first. */
const NOTES: [
  customerName: string,
  author: DemoPerson,
  daysAgo: number,
  kind: CustomerNote['kind'],
  text: string,
][] = [
  ['Hana Novak', 'maya', 23.8, 'call', 'Asked for a new price list.'],
  ['Émile Laurent', 'jonas', 20.9, 'visit', 'Met at the trade fair. Needs gift boxes by autumn.'],
  ['Beatrice Lang', 'maya', 13.9, 'email', 'Sent the renewal for next year.'],
  ['Nikhil Rao', 'omar', 8.8, 'call', 'Happy with the samples. Wants a quote for 20,000 cartons.'],
  ['Aisha Bello', 'jonas', 4.9, 'message', 'Will decide after their board meeting.'],
  ['Hana Novak', 'omar', 1.9, 'visit', 'Signed for the spring range.'],
];

/** Ids are stable, so avatar colours are the same in every screenshot. */
function getCustomerId(org: DemoOrg, name: string): string {
  return createNameBasedUuid(name, getDemoId(org));
}

function buildEmail(name: string): string | null {
  const [givenName = ''] = name.toLowerCase().split(' ');
  const localPart = givenName.normalize('NFD').replace(/[^a-z]/g, '');
  return localPart ? `${localPart}@example.com` : null;
}

async function seedBook(
  serverContext: ServerContext,
  org: DemoOrg,
  customers: DemoCustomer[],
): Promise<void> {
  await addCustomers(
    await createDemoContext(serverContext, org, DEMO_ORGS[org].owner, 60 * MINUTES_PER_DAY),
    customers.map(([name, company, owner, tags], index) => ({
      id: getCustomerId(org, name),
      name,
      company,
      tags,
      ownerId: getDemoId(owner),
      phone: `+14155550${142 + index}`,
      email: buildEmail(name),
    })),
  );
}

export async function seedCustomers(serverContext: ServerContext): Promise<void> {
  await seedBook(serverContext, 'company', COMPANY_CUSTOMERS);
  await seedBook(serverContext, 'school', SCHOOL_CUSTOMERS);
  await seedBook(serverContext, 'family', FAMILY_CUSTOMERS);

  for (const [customerName, author, daysAgo, kind, text] of NOTES) {
    await createCustomerNote(
      await createDemoContext(serverContext, 'company', author, daysAgo * MINUTES_PER_DAY),
      getCustomerId('company', customerName),
      { kind, text },
    );
  }
  await setBookAccess(await createDemoContext(serverContext, 'school', 'grace', MINUTES_PER_DAY), {
    isLimited: true,
    memberIds: [getDemoId('tomas')],
  });
}

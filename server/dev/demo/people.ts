import type { MemberRole } from '../../src/db/generated.js';
import type { NewOrg } from '../../src/modules/orgs/schemas.js';

/** Each key is the local part of the person's `@example.com` address. */
export const DEMO_NAMES = {
  maya: 'Maya Chen',
  sofia: 'Sofia Rossi',
  leo: 'Leo Martin',
  priya: 'Priya Nair',
  omar: 'Omar Haddad',
  wei: 'Wei Zhang',
  ana: 'Ana Silva',
  ivy: 'Ivy Okafor',
  jonas: 'Jonas Müller',
  chloe: 'Chloé Dubois',
  daniel: 'Daniel Kim',
  noor: 'Noor Rahman',
  grace: 'Grace Whitfield',
  tomas: 'Tomás Herrera',
  hannah: 'Hannah Lindqvist',
  david: 'David Chen',
  lily: 'Lily Chen',
  meihua: '陈美华',
};
export type DemoPerson = keyof typeof DEMO_NAMES;

interface DemoOrgDefinition extends Pick<NewOrg, 'name' | 'type'> {
  owner: DemoPerson;
  members: [person: DemoPerson, role: MemberRole, position: string][];
}

export const DEMO_ORGS = {
  company: {
    name: 'Northfield Studio',
    type: 'company',
    owner: 'maya',
    members: [
      ['maya', 'admin', 'Office manager'],
      ['sofia', 'editor', 'Finance lead'],
      ['leo', 'member', 'Product lead'],
      ['priya', 'admin', 'Recruiter'],
      ['omar', 'member', 'Account manager'],
      ['wei', 'member', 'Senior designer'],
      ['ana', 'member', 'Illustrator'],
      ['ivy', 'member', 'Production manager'],
      ['jonas', 'member', 'Sales representative'],
      ['chloe', 'member', 'Copywriter'],
      ['daniel', 'member', 'Packaging engineer'],
      ['noor', 'member', 'Design intern'],
    ],
  },
  school: {
    name: 'Riverside School',
    type: 'school',
    owner: 'grace',
    members: [
      ['grace', 'admin', 'Principal'],
      ['sofia', 'editor', 'Newsletter volunteer'],
      ['tomas', 'member', 'Science teacher'],
      ['hannah', 'member', 'Year 4 teacher'],
      ['maya', 'member', 'Parent council'],
      ['leo', 'member', 'Art club mentor'],
    ],
  },
  family: {
    name: 'The Chens',
    type: 'family',
    owner: 'maya',
    members: [
      ['maya', 'admin', 'Mom'],
      ['david', 'editor', 'Dad'],
      ['lily', 'member', 'Daughter'],
      ['meihua', 'member', 'Grandma'],
    ],
  },
} satisfies Record<string, DemoOrgDefinition>;
export type DemoOrg = keyof typeof DEMO_ORGS;

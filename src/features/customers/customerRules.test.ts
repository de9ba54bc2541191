import {
  createFilterPredicate,
  findCustomerByPhone,
  normalizePhone,
  removePhoneExtension,
  sortByName,
} from './customerRules';

const CUSTOMER = {
  name: 'Émile Laurent',
  company: '青山茶业',
  email: 'orders@example.com',
  phone: '+442079460958',
  tags: ['Lead'],
  ownerId: 'owner-1',
};

it.each([
  [{ searchText: 'EMILE' }, true],
  [{ searchText: '茶' }, true],
  [{ searchText: 'orders@' }, true],
  [{ searchText: '(020) 7946' }, true],
  [{ searchText: '011 44 20' }, true],
  [{ searchText: '+44 20 79' }, true],
  [{ searchText: '46-09' }, true],
  [{ searchText: 'Studio 20' }, false],
  [{ searchText: '0020' }, false],
  [{ tag: 'Lead', ownerId: 'owner-1' }, true],
  [{ tag: 'Retail' }, false],
  [{ ownerId: 'owner-2' }, false],
])('evaluates the filter %j as %s', (filter, isExpectedMatch) => {
  const matchesFilter = createFilterPredicate({ searchText: '', ...filter }, 'US');

  expect(matchesFilter(CUSTOMER)).toBe(isExpectedMatch);
});

it.each([
  ['(415) 555-0142', '+14155550142'],
  ['+1 415 555 0142 ext. 7', '+14155550142;ext=7'],
  [' Desk 12-34 ', 'Desk 12-34'],
  [' ', null],
])('normalizes the number %j to %j', (text, expectedPhone) => {
  expect(normalizePhone(text, 'US')).toBe(expectedPhone);
});

it('removes the extension from a number', () => {
  expect(removePhoneExtension('+14155550142;ext=7')).toBe('+14155550142');
});

it.each([null, 'unknown'])('finds no duplicate for the number %j', (phone) => {
  expect(findCustomerByPhone([{ ...CUSTOMER, phone }], phone)).toBeUndefined();
});

it('sorts names without regard to case and accents', () => {
  const items = [{ name: 'Hana' }, { name: 'Émile' }, { name: 'aisha' }];

  expect(sortByName(items)).toEqual([{ name: 'aisha' }, { name: 'Émile' }, { name: 'Hana' }]);
});

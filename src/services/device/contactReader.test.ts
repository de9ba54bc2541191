import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { nativeContactReader } from './contactReader';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones', EMAILS: 'emails' },
  ContactsSortOrder: { GivenName: 'givenName' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

it.each([
  ['granted', { granted: true }],
  ['granted', { granted: true, accessPrivileges: 'all' }],
  ['limited', { granted: true, accessPrivileges: 'limited' }],
  ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
  ['undetermined', { granted: false, status: 'denied', canAskAgain: true }],
  ['denied', { granted: false, status: 'denied', canAskAgain: false }],
])('reports %s access for %j', async (expectedAccess, permission) => {
  getPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeContactReader.getAccess()).toBe(expectedAccess);
});

it('shows the system prompt to request access', async () => {
  await nativeContactReader.requestAccess();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('shows the system picker to extend limited access', async () => {
  await nativeContactReader.extendLimitedAccess();

  expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});

it('requests only the fields of a customer, ordered by name', async () => {
  Contact.getAllDetails.mockResolvedValue([]);

  await nativeContactReader.readContacts();

  expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'company', 'phones', 'emails'], {
    sortOrder: 'givenName',
  });
});

it('takes the first non-empty number and email address', async () => {
  Contact.getAllDetails.mockResolvedValue([
    {
      id: '1',
      fullName: 'Hana Novak',
      company: 'Harbor Foods',
      phones: [{ number: '' }, { number: '555-0142' }, { number: '555-0143' }],
      emails: [{ address: 'hana@example.com' }],
    },
  ]);

  expect(await nativeContactReader.readContacts()).toEqual([
    {
      id: '1',
      name: 'Hana Novak',
      company: 'Harbor Foods',
      phone: '555-0142',
      email: 'hana@example.com',
    },
  ]);
});

it('returns missing fields as empty strings', async () => {
  Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: null, company: null, phones: [], emails: null },
  ]);

  expect(await nativeContactReader.readContacts()).toEqual([
    { id: '1', name: '', company: '', phone: '', email: '' },
  ]);
});

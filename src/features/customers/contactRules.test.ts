import { toImportableContacts } from './contactRules';

const EMPTY_CONTACT = { id: '1', name: '', company: '', phone: '', email: '' };

it.each([
  ['names a contact after its company', { company: 'Harbor' }, { name: 'Harbor' }],
  ['names a contact after its number', { phone: '555-0142' }, { name: '555-0142' }],
  ['drops an invalid email address', { name: 'Hana', email: 'none' }, { email: null }],
  ['truncates a long name', { name: 'a'.repeat(201) }, { name: 'a'.repeat(200) }],
  ['removes NUL characters', { name: 'Ha\0na' }, { name: 'Hana' }],
])('%s', (_title, fields, expectedDetails) => {
  const [{ details }] = toImportableContacts([{ ...EMPTY_CONTACT, ...fields }]);

  expect(details).toMatchObject(expectedDetails);
});

it('omits a contact whose fields are all blank', () => {
  expect(toImportableContacts([{ ...EMPTY_CONTACT, name: ' ' }])).toEqual([]);
});

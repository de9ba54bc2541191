import { en } from '@/locales/en';
import { zh } from '@/locales/zh';
import { createTranslator } from './translator';

/** Maps each key to the sorted names of its placeholders. Chinese has no `one` plural form. */
function listPlaceholders(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) => {
    if (key === 'one' && 'other' in tree) return [];
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    return [[prefix + key, [...new Set(value.match(/%\{\w+\}/g))].sort()]];
  });
}

it('has the same keys and placeholders in both languages', () => {
  expect(Object.fromEntries(listPlaceholders(zh))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});

it.each([
  ['en', '1 member'],
  ['zh', '1 位成员'],
])('pluralizes in %s', (language, expectedText) => {
  expect(createTranslator(language).t('members.count', { count: 1 })).toBe(expectedText);
});

describe('family wording', () => {
  it('replaces only existing keys and keeps their placeholders', () => {
    expect(listPlaceholders(en)).toEqual(expect.arrayContaining(listPlaceholders(en.family)));
  });

  it.each([
    ['family', 'Contacts'],
    ['company', 'Customers'],
  ])('names the customer list of a %s "%s"', (orgType, expectedText) => {
    expect(createTranslator('en', orgType).t('customers.title')).toBe(expectedText);
  });

  it('falls back on the general text', () => {
    expect(createTranslator('en', 'family').t('common.save')).toBe('Save');
  });
});

it("inserts users' text literally", () => {
  const text = createTranslator('en').t('chat.preview', {
    name: '$& %{content}',
    content: '{{name}}',
  });

  expect(text).toBe('$& %{content}: {{name}}');
});

it("describes an unknown problem by its status, without the server's detail", () => {
  const problem = { status: 403, code: 'new_code', detail: 'technical detail' };

  expect(createTranslator('en').describeError(problem)).toBe('You aren’t allowed to do this.');
});

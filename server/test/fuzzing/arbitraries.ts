import fc from 'fast-check';
import { z } from 'zod';

const MALFORMED_VALUES = [
  null,
  true,
  [],
  {},
  '',
  -1,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  'a\0b',
  '\ud800',
  '%_\\\'";--',
  '__proto__',
  'x'.repeat(3000),
  '0000-01-01',
  '9999-12-31T23:59:59.999-23:59',
  ...[['x'], ['x', 'y'], ['\0', '\0', '\0']].map((keys) =>
    Buffer.from(JSON.stringify(keys)).toString('base64url'),
  ),
];
const MALFORMED_VALUE = fc.constantFrom(...MALFORMED_VALUES);
const NEAR_TIME = fc
  .date({ min: new Date('2026-12-01'), max: new Date('2027-02-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** Prefers the tables that `fieldName` names: `approval_templates` for `templateId`. */
function createIdArbitrary(fieldName, idsByTable) {
  const stem = fieldName.replace(/y?Ids?$/, '').toLowerCase();
  const namedIds = Object.entries(idsByTable)
    .filter(([table]) => fieldName !== 'id' && table.split('_').at(-1).startsWith(stem))
    .flatMap(([, ids]) => ids);
  const likelyIds = namedIds.length > 0 ? namedIds : idsByTable.users;
  return fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...likelyIds) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.values(idsByTable).flat()) },
  );
}

function createStringArbitrary({ format, pattern, minLength, maxLength }, fieldName, idsByTable) {
  if (format === 'uuid') return createIdArbitrary(fieldName, idsByTable);
  if (pattern?.includes('files')) {
    return fc.constantFrom(...idsByTable.media).map((id) => `/files/${id}`);
  }
  if (fieldName === 'timeZone') return fc.constantFrom('Asia/Dubai', 'Pacific/Apia', '+05:00');
  if (!pattern) return fc.string({ unit: 'grapheme', minLength, maxLength });

  const anyMatch = fc.stringMatching(new RegExp(pattern));
  const prefixLength = [24, 10, 7].find((length) =>
    new RegExp(pattern).test('2027-01-01T00:00:00.000Z'.slice(0, length)),
  );
  if (!prefixLength) return anyMatch;
  const nearTime = NEAR_TIME.map((time) => time.slice(0, prefixLength));
  return fc.oneof({ weight: 3, arbitrary: nearTime }, { weight: 1, arbitrary: anyMatch });
}

function createNumberArbitrary({ minimum = -1e9, maximum = Number.MAX_SAFE_INTEGER }) {
  const smallNumber = fc.nat(3).map((value) => Math.min(Math.max(value, minimum), maximum));
  return fc.oneof(smallNumber, fc.constantFrom(minimum, maximum));
}

function createValidArbitrary(schema, fieldName, context) {
  if (schema.$ref) {
    return createValidArbitrary(context.$defs[schema.$ref.split('/').at(-1)], fieldName, context);
  }
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return fc.oneof(
      ...variants.map((variant) => createValidArbitrary(variant, fieldName, context)),
    );
  }
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  switch ([schema.type].flat()[0]) {
    case 'string':
      return createStringArbitrary(schema, fieldName, context.idsByTable);
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(createFieldArbitrary(schema.items ?? {}, fieldName, context), {
        minLength: schema.minItems ?? 0,
        maxLength: (schema.minItems ?? 0) + 2,
      });
    case 'object':
      return createObjectArbitrary(schema, context);
    default:
      return MALFORMED_VALUE;
  }
}

function createObjectArbitrary({ properties, required = [] }, context) {
  if (!properties) return fc.dictionary(fc.string(), MALFORMED_VALUE, { maxKeys: 2 });
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    createFieldArbitrary(schema, name, context),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}

/** Most fields are valid, so that a malformed one is often the only error and reaches far. */
function createFieldArbitrary(schema, fieldName, context) {
  if (fieldName === 'cursor') return fc.oneof(fc.constant(undefined), MALFORMED_VALUE);
  return fc.oneof(
    { weight: 12, arbitrary: createValidArbitrary(schema, fieldName, context) },
    { weight: 1, arbitrary: MALFORMED_VALUE },
  );
}

/** Generates inputs for a zod schema. Its UUIDs come from `idsByTable`. */
export function createInputArbitrary(zodSchema, idsByTable) {
  if (!zodSchema) return fc.constant(undefined);
  const schema = z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });
  return createValidArbitrary(schema, '', { $defs: schema.$defs, idsByTable });
}

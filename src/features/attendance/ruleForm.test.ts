import { RULE } from '@/dev/testing/attendanceFixtures';
import { createRuleSchema, toRuleFields, toRuleFormValues } from './ruleForm';

const VALUES = toRuleFormValues(RULE);

function isValidRule(changes, isDefault = true) {
  return createRuleSchema((key) => key, isDefault).isValidSync({ ...VALUES, ...changes });
}

it('parses typed coordinates with a minus sign and a decimal comma', () => {
  expect(toRuleFields({ ...VALUES, lat: ' -33,8688', lng: '151.2093' })).toMatchObject({
    lat: -33.8688,
    lng: 151.2093,
  });
});

it.each([
  [{ radiusM: '50' }, true],
  [{ radiusM: '49' }, false],
  [{ radiusM: '2001' }, false],
  [{ lat: '90.1' }, false],
  [{ lng: '' }, false],
  [{ endTime: '06:00' }, true],
  [{ endTime: '09:00' }, false],
])('validates %j as %s', (changes, isValid) => {
  expect(isValidRule(changes)).toBe(isValid);
});

it('requires a department for a further rule', () => {
  expect(isValidRule({ departmentIds: [] }, false)).toBe(false);
});

import { createExceptionSchema } from './exceptionForm';

function isValidRange(lastDate, exceptions = []) {
  const values = { name: 'Spring break', date: '2027-03-01', lastDate };
  return createExceptionSchema((key) => key, exceptions).isValidSync(values);
}

it.each([
  [null, true],
  ['2027-02-28', false],
  ['2027-03-31', true],
  ['2027-04-01', false],
])('validates the range from March 1 to %s as %s', (lastDate, isValid) => {
  expect(isValidRange(lastDate)).toBe(isValid);
});

it('refuses a range that contains an existing exception', () => {
  expect(isValidRange('2027-03-05', [{ date: '2027-03-05', name: 'Open day' }])).toBe(false);
});

import { findStageAtOffset, getAutoScrollDirection, matchesScreeningFilter } from './boardRules';

it.each([
  [0, 'applied'],
  [299, 'applied'],
  [300, 'screening'],
  [-1, undefined],
  [1800, undefined],
])('maps offset %i to stage %s', (contentX, expectedStage) => {
  expect(findStageAtOffset(contentX, 300)).toBe(expectedStage);
});

it.each([
  [10, -1],
  [200, 0],
  [380, 1],
])('scrolls at x = %i in direction %i', (windowX, expectedDirection) => {
  expect(getAutoScrollDirection(windowX, 390)).toBe(expectedDirection);
});

it.each([
  [null, undefined, true],
  [null, 1, false],
  [3, 4, false],
  [4, 4, true],
])('screens rating %s against minRating %s as %s', (rating, minRating, expectedResult) => {
  expect(matchesScreeningFilter({ name: 'Zoë', rating }, { searchText: 'zoe', minRating })).toBe(
    expectedResult,
  );
});

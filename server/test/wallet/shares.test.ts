import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitAmountRandomly } from '../../src/modules/redPackets/shares.js';
import { splitAmountEvenly } from '../../src/modules/wallet/amounts.js';
import { MAX_AMOUNT_CENTS } from '../../src/modules/wallet/schemas.js';
import { sumAmounts } from '../support/wallet.js';

const PROPERTY_OPTIONS = { seed: 20270104, numRuns: 500 };

const splitArbitrary = fc
  .record({
    shareCount: fc.integer({ min: 1, max: 100 }),
    extraCents: fc.oneof(fc.nat(200), fc.integer({ min: 0, max: MAX_AMOUNT_CENTS - 100 })),
    randomValues: fc.array(fc.maxSafeNat(), { minLength: 1, maxLength: 100, size: 'max' }),
  })
  .map(({ shareCount, extraCents, randomValues }) => ({
    shareCount,
    totalCents: shareCount + extraCents,
    generateInteger: (limit) => randomValues[limit % randomValues.length] % limit,
  }));

describe.each([
  ['splitAmountEvenly', splitAmountEvenly],
  ['splitAmountRandomly', splitAmountRandomly],
])('%s', (_name, splitAmount) => {
  function checkProperty(assertShares) {
    const property = fc.property(splitArbitrary, (split) => {
      assertShares(splitAmount(split.totalCents, split.shareCount, split.generateInteger), split);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  it('returns shares that sum to totalCents', () => {
    checkProperty((shares, { totalCents }) => expect(sumAmounts(shares)).toBe(totalCents));
  });

  it('returns shareCount positive integers', () => {
    checkProperty((shares, { shareCount }) => {
      expect(shares).toHaveLength(shareCount);
      expect(shares.every((share) => Number.isInteger(share) && share > 0)).toBe(true);
    });
  });
});

it('splits 100 evenly by 3 into 34, 33, 33', () => {
  expect(splitAmountEvenly(100, 3)).toEqual([34, 33, 33]);
});

it('yields every split of 5 by 3 equally often over all random inputs', () => {
  const countsBySplit = {};
  for (const firstInput of [0, 1, 2]) {
    for (const secondInput of [0, 1, 2, 3]) {
      const inputsByLimit = { 3: firstInput, 4: secondInput };
      const split = splitAmountRandomly(5, 3, (limit) => inputsByLimit[limit]).join();
      countsBySplit[split] = (countsBySplit[split] ?? 0) + 1;
    }
  }

  expect(countsBySplit).toEqual({
    '1,1,3': 2,
    '1,3,1': 2,
    '3,1,1': 2,
    '1,2,2': 2,
    '2,1,2': 2,
    '2,2,1': 2,
  });
});

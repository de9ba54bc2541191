import { randomInt } from 'node:crypto';
import bigInt from 'big-integer';

/**
 * Splits `totalCents` into `shareCount` shares of at least 1 cent, at distinct random cut points.
 * Every possible split is equally likely, so each index has the same distribution.
 * `generateInteger` must return a uniform integer from 0 up to, but not including, `limit`.
 */
export function splitAmountRandomly(
  totalCents: number,
  shareCount: number,
  generateInteger: (limit: number) => number = randomInt,
): number[] {
  // Floyd's algorithm samples `shareCount - 1` distinct values from 1 to `totalCents - 1`.
  const cutPoints = new Set<number>();
  for (let maxPoint = totalCents - shareCount + 1; maxPoint < totalCents; maxPoint += 1) {
    const point = generateInteger(maxPoint) + 1;
    cutPoints.add(cutPoints.has(point) ? maxPoint : point);
  }

  const endPoints = [...cutPoints, totalCents].sort((first, second) => first - second);
  return endPoints.map((endPoint, index) => {
    const startPoint = endPoints[index - 1] ?? 0;
    return bigInt(endPoint).subtract(startPoint).toJSNumber();
  });
}

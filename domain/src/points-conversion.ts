import { calculatePointsValueUv, type PointsRule } from './points.ts';

export type ConversionProblem = 'below_minimum' | 'zero_value';

/** What `rule` has against converting `points`, whatever the holder's balance. */
export function findConversionProblem(
  points: number,
  rule: PointsRule,
): ConversionProblem | undefined {
  if (points < rule.minConvert) return 'below_minimum';
  if (calculatePointsValueUv(points, rule.uvPerPoint) === 0) return 'zero_value';
  return undefined;
}

import Big from 'big.js';

export interface PointsRule {
  pointsPerUvSpent: string;
  uvPerPoint: string;
  minConvert: number;
}

export function calculatePointsEarned(amountUv: number, pointsPerUvSpent: string): number {
  return new Big(amountUv).times(pointsPerUvSpent).round(0, Big.roundDown).toNumber();
}

export function calculatePointsValueUv(points: number, uvPerPoint: string): number {
  return new Big(points).times(uvPerPoint).round(0, Big.roundDown).toNumber();
}

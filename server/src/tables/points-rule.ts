import type { PointsRule } from '@fuel-card/domain/points';
import { defineTable } from '../platform/database/table.ts';

/** The id of the table's only row. */
export const POINTS_RULE_ID = 'current';

export interface PointsRuleRow extends PointsRule {
  id: string;
}

export const pointsRuleTable = defineTable<PointsRuleRow>()({
  name: 'points_rule',
  columns: {
    id: 'text',
    pointsPerUvSpent: 'numeric',
    uvPerPoint: 'numeric',
    minConvert: 'integer',
  },
  mutableFields: [],
});

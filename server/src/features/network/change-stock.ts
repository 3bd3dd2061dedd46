import { describeChanges, logStaffAction } from '../../access/staff-log.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { shopItemsTable } from '../../tables/shop-items.ts';
import { addToStock } from '../../wallet/order-rows.ts';
import { describeAction } from './records.ts';

export const MAX_STOCK = 1_000_000;

export function changeStock(
  staffId: string,
  itemId: string,
  quantityChange: number,
): Operation<{ stock: number }> {
  return defineOperation({
    name: 'change-stock',
    rows: { item: lockRow(shopItemsTable, itemId) },
    decide({ item }, now) {
      const stock = item.stock + quantityChange;
      if (stock < 0) {
        return refuseOperation({ code: 'out_of_stock', figures: { stock: item.stock } });
      }
      if (stock > MAX_STOCK && quantityChange > 0) {
        const figures = { maxStock: MAX_STOCK };
        return refuseOperation({ code: 'limit_reached', reason: 'max_stock', figures });
      }
      const details = describeChanges(item, { stock });
      return acceptOperation({ stock }, [
        addToStock(itemId, quantityChange),
        logStaffAction(describeAction(staffId, 'stock_changed', item, details), now),
      ]);
    },
  });
}

// A plan divides the selected items into those that an action changes and `skippedItems`, each of
// which is `{ item, reason }`.

import { canEdit, canRelist, canTakeOff } from './itemStatus';
import { adjustPrice } from './money';
import { MAX_OWN_PRICE } from '../constants/item';

function planStatusChange(items, canChange) {
  return {
    itemIds: items.filter(canChange).map((item) => item.id),
    skippedItems: items
      .filter((item) => !canChange(item))
      .map((item) => ({ item, reason: item.status })),
  };
}

export function planTakeOff(items) {
  return planStatusChange(items, canTakeOff);
}

export function planRelist(items) {
  return planStatusChange(items, canRelist);
}

function getSkipReason(item, newPrice, percent) {
  if (!canEdit(item)) return item.status;
  if (newPrice === 0) return 'priceTooLow';
  if (newPrice > MAX_OWN_PRICE) return 'priceTooHigh';
  // Rounding can cancel or reverse a small change: 19.99 less 1% rounds to 20.
  if (Math.sign(newPrice - item.ownPrice) !== Math.sign(percent)) return 'changeTooSmall';
  return null;
}

/** `updates` is the argument of the engine's `updateItems`. The totals cover only those items. */
export function planRepricing(items, percent, currency) {
  const plan = { updates: [], skippedItems: [], oldTotal: 0, newTotal: 0 };
  for (const item of items) {
    const newPrice = adjustPrice(item.ownPrice, percent, currency);
    const reason = getSkipReason(item, newPrice, percent);
    if (reason) {
      plan.skippedItems.push({ item, reason });
    } else {
      plan.updates.push({
        itemId: item.id,
        fields: { ownPrice: newPrice },
        previousFields: { ownPrice: item.ownPrice },
      });
      plan.oldTotal += item.ownPrice;
      plan.newTotal += newPrice;
    }
  }
  return plan;
}

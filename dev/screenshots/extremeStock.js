import { getPastTimestamp } from '../fakes/timestamps';

/** Creates the oldest item of the stock, with the longest texts and the highest price allowed. */
export function createExtremeItem(dealer) {
  return dealer.createListedItem({
    brand: 'Patek Philippe',
    model: 'Grandmaster Chime Haute Joaillerie Reversible Double Dial White Gold 6300/403G-1',
    materials: ['White gold', 'Diamond', 'Emerald', 'Alligator leather'],
    stockReference: 'CONSIGNMENT-2026-000184-VAULT-B-SHELF-12',
    ownPrice: 10_000_000_000,
    createdAt: getPastTimestamp(1200),
  });
}

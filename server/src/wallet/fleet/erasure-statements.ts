/** The fleet's part of deleting the account `:cardId`, whose number is `:phone`. */
export const FLEET_ERASURE_STATEMENTS = [
  // As an owner.
  `delete from fleet_totals where card_id = :cardId`,
  `delete from refuels where card_id = :cardId`,
  `update drivers set status = 'removed', name = '', phone = null where owner_card_id = :cardId`,
  // As a driver. The name is the owner's own entry, and stays in the company's statements.
  `update drivers set status = 'removed', phone = null where holder_card_id = :cardId`,
  `update drivers set is_declined = true
    where phone = :phone and status = 'invited' and owner_card_id <> :cardId`,
];

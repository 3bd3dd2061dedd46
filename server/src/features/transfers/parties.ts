import type { Refusal } from '@fuel-card/domain/refusal';
import { defineSelector, defineTable } from '../../platform/database/table.ts';

/** A card with its holder. */
export interface PartyRow {
  /** The card's id. */
  id: string;
  phone: string | null;
  fullName: string;
  /** Whether the network has set a ceiling that concerns transfers. */
  hasCeilings: boolean;
}

export const partiesView = defineTable<PartyRow>()({
  name: 'transfer_parties',
  columns: { id: 'uuid', phone: 'text', fullName: 'text', hasCeilings: 'boolean' },
  mutableFields: [],
});

export const partyByPhone = defineSelector(partiesView, 'phone');

export const OWN_NUMBER_REFUSAL: Refusal = {
  code: 'invalid_request',
  fields: { phone: 'own_number' },
};

import type { StatementField } from '../contract.ts';

function splitList(text: string): string[] {
  return text.split(/,\s+/);
}

/** Best first. pawaPay calls our reference "Transaction ID", and others call their own id that. */
export const HEADERS: Record<StatementField, string[]> = {
  reference:
    splitList(`external id, external transaction id, external reference, merchant reference,
    client reference, référence externe, référence marchand, référence client, deposit id, order id,
    reference, ref, transaction id, id transaction`),
  operatorTransactionId: splitList(`operator transaction id, provider transaction id,
    financial transaction id, mno transaction id, operator reference, operator id, référence opérateur,
    réf opérateur, id opérateur, transaction id, id transaction, id de transaction, n° transaction,
    numéro de transaction, id`),
  amount: splitList('gross amount, montant brut, amount, montant, montant payé, credit'),
  day: splitList(`date, creation date, transaction date, date de transaction, date de création,
    date opération, date et heure, timestamp, created at, horodatage`),
  currency: splitList('currency, devise, monnaie'),
  status: splitList('status, statut, état, transaction status'),
  type: splitList(`type, transaction type, type de transaction, type d'opération`),
};

export const STATUS_KEYWORDS = {
  paid: splitList(`completed, complete, successful, succeeded, success, paid, approved, transferred,
    settled, ok, reussi, reussie, succes, paye, payee, effectue, effectuee, valide, validee, approuve,
    approuvee, termine, terminee`),
  unpaid: splitList(`failed, failure, rejected, declined, cancelled, canceled, expired, pending,
    processing, initiated, submitted, inreconciliation, refunded, reversed, echec, echoue, echouee,
    rejete, rejetee, refuse, refusee, annule, annulee, expire, expiree, enattente, encours, rembourse,
    remboursee`),
};

export const TYPE_KEYWORDS = {
  collection: splitList(`deposit, collection, payment, merchantpayment, apicheckout, requesttopay,
    depot, encaissement, paiement, paiementmarchand, collecte, recharge`),
  other: splitList(`payout, apipayout, disbursement, refund, fee, fees, commission, settlement,
    withdrawal, decaissement, remboursement, frais, reversement, retrait`),
};

export const CFA_NAMES = ['cfa', 'fcfa', 'f', 'franccfa', 'francscfa'];

/** What an export writes where a line has no identifier. */
export const EMPTY_MARKERS = /^(?:[-–—]+|#?n\/?[ad]|null|none)$/i;

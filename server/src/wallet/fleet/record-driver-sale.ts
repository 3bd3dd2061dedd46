import { formatUv } from '@fuel-card/domain/format';
import type { Language } from '@fuel-card/domain/language';
import { describeWarning, listRefuelWarnings } from '@fuel-card/domain/refuel-warnings';
import { sendNotice } from '../../notices/notice-writes.ts';
import type { Write } from '../../operations/operation.ts';
import { writeWithQuery } from '../../platform/database/row-writes.ts';
import type { CardRow } from '../../tables/cards.ts';
import { isLogEntry, type RefuelRow } from '../../tables/refuels.ts';
import type { TransactionRow } from '../../tables/transactions.ts';
import type { SaleRows } from '../sale.ts';
import type { DriverSale } from './driver-sale.ts';
import { createRefuel, saveRefuel } from './refuel-writes.ts';

function sendDriverReceipt(holderCard: CardRow, refuel: RefuelRow): Write[] {
  if (holderCard.status === 'closed') return [];
  const createBody = (language: Language): string =>
    `${formatUv(refuel.amountUv, language)} · ${refuel.stationName}`;
  const texts = {
    fr: { title: 'Payé par la carte entreprise', body: createBody('fr') },
    en: { title: 'Paid with the company card', body: createBody('en') },
  };
  const link = `/refuels/${refuel.id}`;
  return [sendNotice({ cardId: holderCard.id, texts, link }, refuel.createdAt)];
}

function warnOwner({ driver, vehicle }: DriverSale, refuel: RefuelRow): Write[] {
  if (!vehicle || refuel.warnings.length === 0) return [];
  const subject = `${vehicle.label} · ${driver.name}`;
  const createBody = (language: Language): string =>
    refuel.warnings.map((warning) => describeWarning(warning, language)).join(' ');
  const texts = {
    fr: { title: `À vérifier\u00A0: ${subject}`, body: createBody('fr') },
    en: { title: `To check: ${subject}`, body: createBody('en') },
  };
  const link = `/refuels/${refuel.id}`;
  return [sendNotice({ cardId: refuel.cardId, texts, link }, refuel.createdAt)];
}

/** Logs a paid sale under its driver and vehicle, with its warnings. A personal sale writes nothing. */
export function recordDriverSale(
  { holderCard, driverSale }: SaleRows,
  transaction: TransactionRow,
): Write[] {
  if (!driverSale) return [];
  const { driver, reading, vehicle, vehicleLog } = driverSale;
  const entry = { ...createRefuel(transaction), ...reading, isCompany: true, driverId: driver.id };
  const warnings =
    vehicle && isLogEntry(entry) ? listRefuelWarnings(entry, vehicleLog, vehicle) : [];
  const refuel = { ...entry, warnings };
  return [
    writeWithQuery((database) => saveRefuel(database, refuel)),
    ...sendDriverReceipt(holderCard, refuel),
    ...warnOwner(driverSale, refuel),
  ];
}

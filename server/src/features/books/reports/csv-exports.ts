import type { Language, Localized } from '@fuel-card/domain/language';
import type { Month } from '@fuel-card/domain/month';
import type { Period } from '@fuel-card/domain/period';
import { getAccountName, listTrialBalanceAmounts } from '@fuel-card/domain/trial-balance';
import { sum, unzip } from 'es-toolkit';
import { writeCsv, type CsvCell } from '../../../documents/csv-writer.ts';
import type { FileResponse } from '../../../http/endpoint.ts';
import { createFileResponse } from '../../../http/file-response.ts';
import type { StationDue, TrialBalanceRow } from '../contract.ts';

interface CsvLayout {
  name: string;
  headers: string[];
}

const STATION_DUES_LAYOUTS: Localized<CsvLayout> = {
  fr: {
    name: 'dus-aux-stations',
    headers: [
      'Station',
      'Ville',
      'Dû au début',
      'Ventes',
      'Corrections',
      'Versements',
      'Dû à la fin',
      'Reste à verser',
    ],
  },
  en: {
    name: 'station-dues',
    headers: [
      'Station',
      'City',
      'Owed at start',
      'Sales',
      'Corrections',
      'Payouts',
      'Owed at end',
      'Left to pay',
    ],
  },
};

const TRIAL_BALANCE_LAYOUTS: Localized<CsvLayout> = {
  fr: {
    name: 'balance',
    headers: [
      'Compte',
      'Ouverture débit',
      'Ouverture crédit',
      'Mouvements débit',
      'Mouvements crédit',
      'Clôture débit',
      'Clôture crédit',
    ],
  },
  en: {
    name: 'trial-balance',
    headers: [
      'Account',
      'Opening debit',
      'Opening credit',
      'Debits',
      'Credits',
      'Closing debit',
      'Closing credit',
    ],
  },
};

function createCsvFile(
  { name, headers }: CsvLayout,
  suffix: string,
  rows: CsvCell[][],
  language: Language,
): FileResponse {
  return createFileResponse(`${name}-${suffix}`, 'csv', writeCsv([headers, ...rows], language));
}

export function exportStationDues(
  dues: StationDue[],
  { firstDay, lastDay }: Period,
  language: Language,
): FileResponse {
  const rows = dues.map((due) => [
    due.name,
    due.city,
    due.openingUv,
    due.salesUv,
    due.refundsUv,
    due.payoutsUv,
    due.closingUv,
    due.payableUv,
  ]);
  return createCsvFile(STATION_DUES_LAYOUTS[language], `${firstDay}-${lastDay}`, rows, language);
}

export function exportTrialBalance(
  accounts: TrialBalanceRow[],
  month: Month,
  language: Language,
): FileResponse {
  const rows = accounts.map((account) => [
    getAccountName(account, language),
    ...listTrialBalanceAmounts(account),
  ]);
  const totals = unzip(accounts.map(listTrialBalanceAmounts)).map(sum);
  return createCsvFile(
    TRIAL_BALANCE_LAYOUTS[language],
    month,
    [...rows, ['Total', ...totals]],
    language,
  );
}

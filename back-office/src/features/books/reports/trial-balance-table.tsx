import { formatNumber } from '@fuel-card/domain/format';
import { getAccountName, listTrialBalanceAmounts } from '@fuel-card/domain/trial-balance';
import type { TrialBalanceRow } from '@fuel-card/server/features/books/contract';
import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import { sum, unzip } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { NO_VALUE } from '../../../ui/fields.tsx';
import { trialBalanceStrings } from './strings.ts';

const GROUP_DIVIDER = { borderLeft: 1, borderLeftColor: 'divider' };

const TABLE_STYLES = {
  '& tbody td:nth-of-type(odd)': GROUP_DIVIDER,
  '& tbody tr:last-of-type > *': { fontWeight: 700, borderBottom: 0, bgcolor: 'action.hover' },
};

function AccountRow({ name, amounts }: { name: string; amounts: number[] }): ReactElement {
  const language = useLanguage();
  return (
    <TableRow>
      <TableCell component="th" scope="row">
        {name}
      </TableCell>
      {amounts.map((amountUv, index) => (
        <TableCell key={index} align="right">
          {amountUv === 0 ? NO_VALUE : formatNumber(amountUv, language)}
        </TableCell>
      ))}
    </TableRow>
  );
}

export function TrialBalanceTable({ rows }: { rows: TrialBalanceRow[] }): ReactElement {
  const strings = useStrings(trialBalanceStrings);
  const language = useLanguage();
  return (
    <TableContainer role="group" aria-label={strings.title} tabIndex={0} sx={{ outlineOffset: -2 }}>
      <Table size="small" sx={TABLE_STYLES}>
        <TableHead>
          <TableRow>
            <TableCell rowSpan={2}>{strings.account}</TableCell>
            {strings.groups.map((group) => (
              <TableCell key={group} colSpan={2} align="center" sx={GROUP_DIVIDER}>
                {group}
              </TableCell>
            ))}
          </TableRow>
          <TableRow>
            {strings.groups.flatMap((group) =>
              strings.sides.map((side, index) => (
                <TableCell
                  key={group + side}
                  align="right"
                  sx={index === 0 ? GROUP_DIVIDER : undefined}
                >
                  {side}
                </TableCell>
              )),
            )}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row) => (
            <AccountRow
              key={row.id}
              name={getAccountName(row, language)}
              amounts={listTrialBalanceAmounts(row)}
            />
          ))}
          <AccountRow
            name={strings.total}
            amounts={unzip(rows.map(listTrialBalanceAmounts)).map(sum)}
          />
        </TableBody>
      </Table>
    </TableContainer>
  );
}

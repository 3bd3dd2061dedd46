import { Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { NO_VALUE } from '../../ui/fields.tsx';
import { TableFrame } from '../../ui/list/table-frame.tsx';

interface RecordTableProps<Row> {
  title: string;
  emptyText: string;
  rows: Row[];
  /** Cell renderers keyed by their headers. */
  columns: Record<string, (row: Row) => ReactNode>;
}

/** A short list that arrives inside a record, and so has no pages. */
export function RecordTable<Row extends { id: string }>({
  title,
  emptyText,
  rows,
  columns,
}: RecordTableProps<Row>): ReactElement {
  if (rows.length === 0) return <Typography color="textSecondary">{emptyText}</Typography>;
  return (
    <TableFrame title={title}>
      <Table size="small">
        <TableHead>
          <TableRow>
            {Object.keys(columns).map((header) => (
              <TableCell key={header}>{header}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row) => (
            <TableRow key={row.id}>
              {Object.entries(columns).map(([header, renderCell]) => (
                <TableCell key={header} data-label={header}>
                  {renderCell(row) ?? NO_VALUE}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableFrame>
  );
}

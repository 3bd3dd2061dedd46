import { Box, Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { NO_VALUE } from '../../ui/fields.tsx';

/** Values keyed by their labels. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  const gridTemplateColumns = 'repeat(auto-fill, minmax(180px, 1fr))';
  return (
    <Box component="dl" sx={{ display: 'grid', gridTemplateColumns, gap: 2, m: 0 }}>
      {Object.entries(facts).map(([label, value]) => (
        <div key={label}>
          <Typography component="dt" variant="body2" color="textSecondary">
            {label}
          </Typography>
          <Typography component="dd" sx={{ fontWeight: 600, overflowWrap: 'anywhere' }}>
            {value ?? NO_VALUE}
          </Typography>
        </div>
      ))}
    </Box>
  );
}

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
    <Box role="group" aria-label={title} tabIndex={0} sx={{ overflowX: 'auto' }}>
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
                <TableCell key={header}>{renderCell(row) ?? NO_VALUE}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Box>
  );
}

import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/query-state.tsx';
import { usePalette } from '../../ui/theme.ts';

interface BarListItem {
  id: string;
  label: string;
  valueText: string;
  /** The bar's length, from 0 to 1. */
  ratio: number;
  note?: string;
  color?: string;
}

/** A horizontal bar chart whose labels and values are ordinary text. */
export function BarList({
  items,
  emptyText,
}: {
  items: BarListItem[];
  emptyText: string;
}): ReactElement {
  const colors = usePalette();
  if (items.length === 0) return <EmptyState text={emptyText} />;
  return (
    <Stack component="ul" spacing={1.5} sx={{ m: 0, p: 0, listStyle: 'none' }}>
      {items.map(({ id, label, valueText, ratio, note, color = colors.primary }) => (
        <li key={id}>
          <Box
            sx={{ display: 'flex', justifyContent: 'space-between', gap: 2, typography: 'body2' }}
          >
            <Box sx={{ overflowWrap: 'anywhere' }}>{label}</Box>
            <Box sx={{ fontWeight: 600, whiteSpace: 'nowrap' }}>{valueText}</Box>
          </Box>
          <Box
            sx={{ my: 0.5, borderRadius: 0.5, overflow: 'hidden', bgcolor: colors.surfaceMuted }}
          >
            <div
              style={{ height: 8, width: `${ratio > 0 ? ratio * 100 : 0}%`, background: color }}
            />
          </Box>
          {note && (
            <Typography component="div" variant="caption" color="textSecondary">
              {note}
            </Typography>
          )}
        </li>
      ))}
    </Stack>
  );
}

import { Box, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { NO_VALUE } from '../../ui/fields.tsx';

/** Values keyed by their labels. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  const gridTemplateColumns = 'repeat(auto-fill, minmax(min(180px, 45%), 1fr))';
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

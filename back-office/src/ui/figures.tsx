import { formatNumber } from '@fuel-card/domain/format';
import { Box, Card, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useLanguage } from '../platform/strings.ts';

interface FigureProps {
  label: ReactNode;
  value: number | string;
  unit?: string;
  caption?: ReactNode;
}

/** One headline number of a `FigureRow`. */
export function Figure({ label, value, unit, caption }: FigureProps): ReactElement {
  const language = useLanguage();
  return (
    <Box
      sx={{
        flex: { xs: '1 1 50%', sm: '1 1 168px' },
        p: 2,
        mr: '-1px',
        mb: '-1px',
        borderRight: 1,
        borderBottom: 1,
        borderColor: 'divider',
      }}
    >
      <Typography component="dt" variant="body2" color="textSecondary">
        {label}
      </Typography>
      <Typography
        component="dd"
        sx={{ mt: 0.5, whiteSpace: 'nowrap', typography: { xs: 'h2', sm: 'h1' } }}
      >
        {formatNumber(value, language)}
        {unit && (
          <Typography
            component="span"
            color="textSecondary"
            sx={{ fontWeight: 600 }}
          >{` ${unit}`}</Typography>
        )}
      </Typography>
      {caption && (
        <Typography component="dd" variant="body2" color="textSecondary">
          {caption}
        </Typography>
      )}
    </Box>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card component="dl" sx={{ display: 'flex', flexWrap: 'wrap', m: 0 }}>
      {children}
    </Card>
  );
}

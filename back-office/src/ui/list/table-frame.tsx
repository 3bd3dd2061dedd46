import { Box, type Theme } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

const STACKED_ROW_STYLES = {
  '& table, & tbody': { display: 'block' },
  '& thead, && td:empty': { display: 'none' },
  '& tr': { display: 'flex', flexWrap: 'wrap', p: 1 },
  '& tr + tr': { borderTop: 1, borderColor: 'divider' },
  '&& tbody td': {
    flex: '1 0 auto',
    minWidth: '50%',
    maxWidth: '100%',
    px: 1,
    py: 0.5,
    border: 0,
    textAlign: 'start',
    whiteSpace: 'normal',
  },
  '&& tbody .MuiTableCell-paddingCheckbox': { flex: 'none', minWidth: 0, px: 0 },
  '&& tbody .MuiTableCell-paddingCheckbox + td': { flexBasis: '80%' },
  '& td::before': {
    content: 'attr(data-label)',
    display: 'block',
    typography: 'caption',
    color: 'text.secondary',
  },
};

function getStyles(theme: Theme): object {
  return {
    overflowX: 'auto',
    outlineOffset: -2,
    [theme.breakpoints.down('sm')]: STACKED_ROW_STYLES,
  };
}

/** Scrolls a wide table. On a phone it stacks each row's cells, under their `data-label`. */
export function TableFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Box role="group" aria-label={title} tabIndex={0} sx={getStyles}>
      {children}
    </Box>
  );
}

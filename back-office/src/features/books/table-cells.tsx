import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../platform/strings.ts';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { booksStrings } from './strings.ts';

export function RowActions({ children }: { children: ReactNode }): ReactElement {
  return <Box sx={{ display: 'flex', alignItems: 'center', gap: 1 }}>{children}</Box>;
}

export function HolderName({
  cardId,
  holderName,
}: {
  cardId: string | null;
  holderName: string | null;
}): ReactNode {
  const strings = useStrings(booksStrings);
  return cardId && <div>{holderName ?? strings.closedAccount}</div>;
}

export function AwaitingApprovalBadge(): ReactElement {
  return <StatusBadge tone="warning" label={useStrings(booksStrings).awaitingApproval} />;
}

import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { RowLink } from '../../ui/fields.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { Picture } from './picture-input.tsx';

interface ActiveBadgeProps {
  isActive: boolean;
  labels: { true: string; false: string };
}

export function ActiveBadge({ isActive, labels }: ActiveBadgeProps): ReactElement {
  return isActive ? (
    <StatusBadge tone="success" label={labels.true} />
  ) : (
    <StatusBadge tone="neutral" label={labels.false} />
  );
}

interface PictureLinkProps {
  to: string;
  name: string;
  pictureUrl: string | null;
}

export function PictureLink({ to, name, pictureUrl }: PictureLinkProps): ReactElement {
  return (
    <Box sx={{ display: 'flex', alignItems: 'center', gap: 1.5, minWidth: 160 }}>
      <Picture url={pictureUrl} />
      <RowLink to={to}>{name}</RowLink>
    </Box>
  );
}

import { Box } from '@mui/material';
import { CircleAlert, CircleCheck, CircleMinus, Clock, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { usePalette } from './theme.ts';

const TONES = {
  success: { icon: CircleCheck, color: 'success', background: 'successSurface' },
  warning: { icon: Clock, color: 'warning', background: 'warningSurface' },
  danger: { icon: CircleAlert, color: 'danger', background: 'dangerSurface' },
  neutral: { icon: CircleMinus, color: 'textMuted', background: 'surfaceMuted' },
} as const;

type StatusTone = keyof typeof TONES;

interface StatusBadgeProps {
  tone: StatusTone;
  label: string;
  icon?: LucideIcon;
}

export function StatusBadge({
  tone,
  label,
  icon: Icon = TONES[tone].icon,
}: StatusBadgeProps): ReactElement {
  const colors = usePalette();
  return (
    <Box
      component="span"
      sx={{
        display: 'inline-flex',
        alignItems: 'center',
        gap: 0.5,
        px: 1,
        py: 0.25,
        borderRadius: 1,
        color: colors[TONES[tone].color],
        bgcolor: colors[TONES[tone].background],
        typography: 'caption',
        fontWeight: 600,
        whiteSpace: 'nowrap',
        verticalAlign: 'middle',
      }}
    >
      <Icon size={14} />
      {label}
    </Box>
  );
}

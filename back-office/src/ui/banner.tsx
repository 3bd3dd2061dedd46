import { Alert, type AlertColor } from '@mui/material';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

const ICONS = { success: CircleCheck, info: Info, warning: TriangleAlert, error: CircleAlert };

export function Banner({
  severity,
  children,
}: {
  severity: AlertColor;
  children: ReactNode;
}): ReactElement {
  const Icon = ICONS[severity];
  return (
    <Alert
      severity={severity}
      icon={<Icon size={20} />}
      role={severity === 'error' ? 'alert' : 'status'}
    >
      {children}
    </Alert>
  );
}

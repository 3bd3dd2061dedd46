import type { StaffRole } from '@fuel-card/domain/staff';
import { Card } from '@mui/material';
import { Compass, Lock } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Navigate } from 'react-router-dom';
import { menuEntries } from '../features.ts';
import { useSession } from '../platform/session.ts';
import { useStrings } from '../platform/strings.ts';
import { Page } from '../ui/page.tsx';
import { EmptyState } from '../ui/query-state.tsx';
import { shellStrings } from './strings.ts';

export function NotFoundPage(): ReactElement {
  const { notFound } = useStrings(shellStrings);
  return (
    <Page title={notFound.title}>
      <Card>
        <EmptyState icon={Compass} text={notFound.text} />
      </Card>
    </Page>
  );
}

export function AccessDeniedPage(): ReactElement {
  const { accessDenied } = useStrings(shellStrings);
  return (
    <Page title={accessDenied.title}>
      <Card>
        <EmptyState icon={Lock} text={accessDenied.text} />
      </Card>
    </Page>
  );
}

export function RoleGuard({
  roles,
  children,
}: {
  roles: readonly StaffRole[];
  children: ReactNode;
}): ReactNode {
  const { member } = useSession();
  return roles.includes(member.role) ? children : <AccessDeniedPage />;
}

export function HomeRedirect(): ReactElement {
  const { member } = useSession();
  const homeEntry = menuEntries.find(({ roles }) => roles.includes(member.role));
  return homeEntry ? <Navigate to={homeEntry.path} replace /> : <AccessDeniedPage />;
}

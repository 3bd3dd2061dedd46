import { Box, Drawer, IconButton, useMediaQuery } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Menu } from 'lucide-react';
import {
  Suspense,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useNotify } from 'react-admin';
import { useLocation } from 'react-router-dom';
import { operations } from '../platform/operations.ts';
import { SessionContext, sessionQuery, useSession } from '../platform/session.ts';
import { useStrings } from '../platform/strings.ts';
import { LoadingState, QueryState } from '../ui/query-state.tsx';
import { BrandName, BrandSurface } from './brand.tsx';
import { SideMenu } from './side-menu.tsx';
import { shellStrings } from './strings.ts';
import { useDocumentLanguage } from './use-document-language.ts';

const CONTENT_MAX_WIDTH = 1400;

/** Reports the outcome of an operation that a page reload interrupted. */
function useOperationRecovery(): void {
  const { recovered } = useStrings(shellStrings);
  const notify = useNotify();
  const reportOutcomes = useEffectEvent(async () => {
    for (const { outcome } of await operations.recover()) {
      if (outcome === 'done') notify(recovered.done, { type: 'success' });
      else notify(recovered.notDone, { type: 'warning' });
    }
  });
  useEffect(() => void reportOutcomes(), []);
}

/** react-admin does this only for its own links. */
function useScrollReset(): void {
  const { pathname } = useLocation();
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [pathname]);
}

function TopBar(): ReactElement {
  const strings = useStrings(shellStrings);
  const { network } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <BrandSurface
      component="header"
      stripeSize={56}
      sx={{ display: 'flex', alignItems: 'center', gap: 0.5, p: 0.5 }}
    >
      <IconButton
        color="inherit"
        size="large"
        aria-label={strings.menu}
        onClick={() => setIsMenuOpen(true)}
      >
        <Menu />
      </IconButton>
      <BrandName networkName={network.name} />
      <Drawer
        open={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        slotProps={{ paper: { 'aria-label': strings.menu } }}
      >
        <SideMenu onNavigate={() => setIsMenuOpen(false)} />
      </Drawer>
    </BrandSurface>
  );
}

function SignedInLayout({ children }: { children: ReactNode }): ReactElement {
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('md'), { noSsr: true });
  useOperationRecovery();
  useScrollReset();
  return (
    <Box sx={{ display: isWide ? 'flex' : 'block', alignItems: 'flex-start' }}>
      {isWide ? (
        <Box sx={{ position: 'sticky', top: 0 }}>
          <SideMenu />
        </Box>
      ) : (
        <TopBar />
      )}
      <Box
        component="main"
        sx={{ flex: 1, minWidth: 0, maxWidth: CONTENT_MAX_WIDTH, p: isWide ? 4 : 2 }}
      >
        <Suspense fallback={<LoadingState />}>{children}</Suspense>
      </Box>
    </Box>
  );
}

export function Layout({ children }: { children: ReactNode }): ReactElement {
  const query = useQuery(sessionQuery);
  useDocumentLanguage();
  return (
    <QueryState query={query}>
      {(session) => (
        <SessionContext value={session}>
          <SignedInLayout>{children}</SignedInLayout>
        </SessionContext>
      )}
    </QueryState>
  );
}

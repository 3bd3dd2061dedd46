import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PairingPage } from './features/pairing/pairing-page.tsx';
import { SignInPage } from './features/sign-in/sign-in-page.tsx';
import { useStore } from './platform/store.ts';
import { credentialStore } from './platform/stores.ts';
import { TerminalStateContext, terminalStateQuery } from './platform/terminal-state.ts';
import { SignedInApp } from './signed-in-app.tsx';
import { AppFrame } from './ui/app-frame.tsx';
import { QueryPlaceholder } from './ui/states.tsx';

function PairedApp(): ReactElement {
  const query = useQuery(terminalStateQuery);
  const state = query.data;
  if (!state) {
    return (
      <AppFrame>
        <QueryPlaceholder query={query} />
      </AppFrame>
    );
  }
  return (
    <TerminalStateContext value={state}>
      {state.attendant ? (
        <SignedInApp />
      ) : (
        <AppFrame>
          <SignInPage />
        </AppFrame>
      )}
    </TerminalStateContext>
  );
}

export function App(): ReactElement {
  const credential = useStore(credentialStore);
  if (credential) return <PairedApp />;
  return (
    <AppFrame>
      <PairingPage />
    </AppFrame>
  );
}

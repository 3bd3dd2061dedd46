import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createAnalytics, type Analytics } from './analytics.ts';
import { createConnection, type Api, type Connection } from './connection.ts';
import type { Device } from './device.ts';
import { watchForeground } from './foreground.ts';
import { restoreLanguage } from './i18n.ts';
import { createQueryClient } from './query-cache.ts';
import { createSession, type Session, type SessionState } from './session.ts';

/** What lives as long as the app. What belongs to a holder is in `Holder`. */
export interface Services {
  device: Device;
  analytics: Analytics;
  connection: Connection;
  session: Session;
  /** Sends no token. */
  publicApi: Api;
  publicQueryClient: QueryClient;
}

function createServices(device: Device): Services {
  const analytics = createAnalytics(device.settings);
  const connection = createConnection(device);
  return {
    device,
    analytics,
    connection,
    session: createSession(device, connection, analytics),
    publicApi: connection.createApi(),
    publicQueryClient: createQueryClient(analytics),
  };
}

function startServices({ device, analytics, connection, session }: Services): () => void {
  void restoreLanguage(device.storage)
    .catch((error: unknown) => analytics.trackError('storage_failed', error))
    .then(session.restore);
  const subscriptions = [
    connection.startMonitoring(),
    watchForeground(session),
    device.subscribeToUncaughtErrors((error) => {
      analytics.trackError('uncaught', error);
      void analytics.flushEvents();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

const ServicesContext = createContext<Services | undefined>(undefined);

interface ServicesProviderProps {
  device: Device;
  children: ReactNode;
}

export function ServicesProvider({ device, children }: ServicesProviderProps): ReactElement {
  const [services] = useState(() => createServices(device));
  useEffect(() => startServices(services), [services]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.publicQueryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}

export function useSessionState(): SessionState {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, session.getState);
}

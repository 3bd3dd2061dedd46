import { PostHog } from 'posthog-react-native';
import type { AppSettings } from './device.ts';

export type ErrorCode =
  | 'uncaught'
  | 'render_failed'
  | 'query_failed'
  | 'operation_failed'
  | 'storage_failed'
  | 'push_failed'
  | 'sign_out_failed';

export interface Analytics {
  /** `segments` come from `useSegments`, which leaves parameters such as `[id]` unresolved. */
  trackScreen: (segments: readonly string[]) => void;
  /** Sends `code` and the error's class. A message may quote an amount, so it is never sent. */
  trackError: (code: ErrorCode, error: unknown) => void;
  /** Never rejects. */
  flushEvents: () => Promise<void>;
}

const ALLOWED_EVENTS = new Set(['$screen', 'app_error']);

const ALLOWED_PROPERTIES = new Set([
  '$screen_name',
  'error_code',
  'error_class',
  '$app_version',
  '$os_name',
  '$os_version',
  '$lib',
  '$lib_version',
  '$session_id',
  // These two carry the `disableGeoip` and `personProfiles` options.
  '$geoip_disable',
  '$process_person_profile',
]);

const DISABLED_ANALYTICS: Analytics = {
  trackScreen: () => undefined,
  trackError: () => undefined,
  flushEvents: () => Promise.resolve(),
};

function createClient(apiKey: string, host: string | undefined): PostHog {
  return new PostHog(apiKey, {
    host,
    // A new anonymous id at each launch, so that events cannot be tied to a holder.
    persistence: 'memory',
    personProfiles: 'never',
    disableGeoip: true,
    captureAppLifecycleEvents: false,
    preloadFeatureFlags: false,
    disableRemoteFeatureFlags: true,
    disableSurveys: true,
    before_send(capture) {
      if (!ALLOWED_EVENTS.has(capture.event)) return null;
      const { event, uuid, timestamp, properties = {} } = capture;
      const entries = Object.entries(properties).filter(([name]) => ALLOWED_PROPERTIES.has(name));
      return { event, uuid, timestamp, properties: Object.fromEntries(entries) };
    },
  });
}

export function createAnalytics({ postHogKey, postHogHost }: AppSettings): Analytics {
  if (!postHogKey) return DISABLED_ANALYTICS;
  const client = createClient(postHogKey, postHogHost);
  return {
    trackScreen(segments) {
      const pathSegments = segments.filter((segment) => !segment.startsWith('('));
      void client.screen(`/${pathSegments.join('/')}`);
    },
    trackError(code, error) {
      const errorClass = error instanceof Error ? error.name : typeof error;
      client.capture('app_error', { error_code: code, error_class: errorClass });
    },
    flushEvents: () => client.flush().catch(() => undefined),
  };
}

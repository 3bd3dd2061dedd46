import { SPACING } from '@fuel-card/client/design-tokens';
import { isRefusal } from '@fuel-card/domain/refusal';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../platform/connection.ts';
import { Button } from './button.tsx';
import { IconBadge, TONE_ICONS, type Glyph } from './icon.tsx';
import { Column } from './layout.tsx';
import { useCommonStrings } from './strings.ts';
import { Text } from './text.tsx';
import { usePalette, type Tone } from './theme.ts';

interface StateTextProps {
  title?: string;
  message?: string;
}

function StateText({ title, message }: StateTextProps): ReactElement {
  return (
    <Column gap="sm" role="status" aria-live="polite" style={styles.text}>
      {title !== undefined && (
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
      )}
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

interface MessageStateProps extends StateTextProps {
  icon?: Glyph;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An empty list, an error or a result: it says what happened, and what to do next. */
export function MessageState({
  icon,
  tone = 'neutral',
  action,
  ...text
}: MessageStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.state}>
      <IconBadge icon={icon ?? TONE_ICONS[tone]} tone={tone} size={64} />
      <StateText {...text} />
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Column>
  );
}

export function LoadingState(text: StateTextProps): ReactElement {
  const t = useCommonStrings();
  return (
    <Column gap="lg" style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={usePalette().primary} />
      <StateText {...text} />
    </Column>
  );
}

/** A failed read. Offline, it says so instead of blaming the server. */
export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useCommonStrings();
  const action = { label: t('retry'), onPress: onRetry };
  return useIsOnline() ? (
    <MessageState
      tone="danger"
      title={t('loadFailed')}
      message={t('loadFailedAdvice')}
      action={action}
    />
  ) : (
    <MessageState
      icon={WifiOff}
      title={t('connectionNeeded')}
      message={t('reloadsWhenOnline')}
      action={action}
    />
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  children?: (data: Data) => ReactNode;
}

/** Renders a query's data, even if stale. Without data, it renders the loading or error state. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const t = useCommonStrings();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children?.(query.data);
  // A retry would get the same answer, so none is offered.
  if (isRefusal(query.error, 'not_found') || isRefusal(query.error, 'forbidden')) {
    return (
      <MessageState icon={SearchX} title={t('unavailable')} message={t('unavailableAdvice')} />
    );
  }
  if (query.error || !isOnline) return <ErrorState onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  text: { alignSelf: 'stretch' },
  action: { paddingHorizontal: SPACING.xl },
});

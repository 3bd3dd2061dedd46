import { MINUTE_SECONDS } from '@fuel-card/domain/time';
import type { DriverException } from '@fuel-card/server/features/fleet/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useCountdown } from '../../../platform/use-countdown.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import type { StatusAppearance } from '../../../ui/status-label.tsx';
import { useExceptionStrings } from './strings.ts';

interface ExceptionMessage extends Partial<StatusAppearance> {
  title: string;
  message: string;
}

/** What the driver is told about an exception that they asked for. */
export function useExceptionMessage(exception: DriverException): ExceptionMessage {
  const t = useExceptionStrings();
  const { formatUv } = useFormatters();
  const { status, amountUv } = exception;
  const minutes = Math.ceil(useCountdown(exception.expiresInSeconds) / MINUTE_SECONDS);
  if (status === 'requested') {
    return { icon: Clock, title: t('requestedTitle'), message: t('requestedAdvice') };
  }
  if (status === 'allowed' && minutes > 0) {
    const message = t('allowedAdvice', { amount: formatUv(amountUv), minutes });
    return { tone: 'success', title: t('allowedTitle'), message };
  }
  if (status === 'denied') {
    return { tone: 'danger', title: t('deniedTitle'), message: t('deniedAdvice') };
  }
  return { tone: 'warning', title: t('expiredTitle'), message: t('expiredAdvice') };
}

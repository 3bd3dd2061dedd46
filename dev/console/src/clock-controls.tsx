import { DAY_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Clock } from 'lucide-react';
import type { ReactNode } from 'react';
import { DEMO_REGION } from '../../src/demo/region.ts';
import { clockQuery, devApi } from './api.ts';
import { ErrorMessage } from './ui/error-message.tsx';

const SECONDS_BY_LABEL = {
  '+1 min': MINUTE_SECONDS,
  '+5 min': 5 * MINUTE_SECONDS,
  '+30 min': 30 * MINUTE_SECONDS,
  '+1 day': DAY_SECONDS,
};

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: DEMO_REGION.timeZone,
});

export function ClockControls(): ReactNode {
  const { data: clock } = useQuery(clockQuery);
  const advance = useMutation({
    mutationFn: (advanceSeconds: number) =>
      devApi.request('POST /dev/clock', { body: { advanceSeconds } }),
  });
  return (
    <div className="cluster" role="group" aria-label="Server clock">
      <Clock size={18} />
      <time>Server time: {clock ? timeFormat.format(new Date(clock.now)) : '…'}</time>
      {Object.entries(SECONDS_BY_LABEL).map(([label, seconds]) => (
        <button key={label} onClick={() => advance.mutate(seconds)}>
          {label}
        </button>
      ))}
      <ErrorMessage error={advance.error} />
    </div>
  );
}

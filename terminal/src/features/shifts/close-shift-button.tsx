import type { Shift } from '@fuel-card/server/features/forecourt/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../platform/api.ts';
import { queryClient } from '../../platform/query-client.ts';
import { currentSaleIdStore } from '../../platform/stores.ts';
import { terminalStateQuery, useTerminalState } from '../../platform/terminal-state.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmDialog } from '../../ui/dialog.tsx';
import { useStrings } from './strings.ts';
import { getShiftReportKey } from './use-shift-report.ts';

function CloseShiftDialog({ shift, onClose }: { shift: Shift; onClose: () => void }): ReactElement {
  const t = useStrings();
  const navigate = useNavigate();
  const { shiftId: ownShiftId } = useTerminalState();
  const { id, number, terminalName } = shift;
  const closing = useMutation({
    mutationFn: () => api.request('POST /terminal/shifts/:id/close', { params: { id } }),
    onSuccess(report) {
      if (id === ownShiftId) currentSaleIdStore.setValue(undefined);
      queryClient.setQueryData(getShiftReportKey(id), report);
      void queryClient.invalidateQueries(terminalStateQuery);
      void navigate(`/shifts/${id}`);
    },
  });
  return (
    <ConfirmDialog
      title={t('closeTitle', { number })}
      confirmLabel={t('closeShift')}
      mutation={closing}
      onClose={onClose}
    >
      <p className="muted">{t('closeAdvice', { terminalName })}</p>
    </ConfirmDialog>
  );
}

export function CloseShiftButton({
  shift,
  variant,
}: {
  shift: Shift;
  variant: 'primary' | 'secondary';
}): ReactElement {
  const t = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant={variant} onClick={() => setIsConfirming(true)}>
        {t('close')}
      </Button>
      {isConfirming && <CloseShiftDialog shift={shift} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

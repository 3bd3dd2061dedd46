import { MAX_NAME_LENGTH } from '@fuel-card/domain/profile';
import type { Attendant } from '@fuel-card/server/features/forecourt/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmDialog, Dialog } from '../../ui/dialog.tsx';
import { useErrorText } from '../../ui/error-text.ts';
import { Form } from '../../ui/form.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useStrings } from './strings.ts';

interface TemporaryPinDialogProps {
  name: string;
  pin: string;
  onClose: () => void;
}

function TemporaryPinDialog({ name, pin, onClose }: TemporaryPinDialogProps): ReactElement {
  const t = useStrings();
  return (
    <Dialog title={t('temporaryPinOf', { name })} isFinished onClose={onClose}>
      <div className="brand-panel">
        <output className="big-amount">{pin}</output>
      </div>
      <p className="muted">{t('temporaryPinAdvice')}</p>
    </Dialog>
  );
}

export function AddDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings();
  const getErrorText = useErrorText();
  const [name, setName] = useState('');
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: () => api.request('POST /terminal/attendants', { body: { name } }),
  });
  if (data) return <TemporaryPinDialog name={name} pin={data.temporaryPin} onClose={onClose} />;

  return (
    <Dialog title={t('addAttendant')} isBusy={isPending} onClose={onClose}>
      <Form onSubmit={() => mutate()}>
        <TextField
          label={t('name')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChangeText={setName}
          error={error ? getErrorText(error) : undefined}
        />
        <Button type="submit" disabled={name.trim() === ''} isBusy={isPending}>
          {t('add')}
        </Button>
      </Form>
    </Dialog>
  );
}

interface AttendantDialogProps {
  attendant: Attendant;
  onClose: () => void;
}

export function ResetPinDialog({
  attendant: { id, name },
  onClose,
}: AttendantDialogProps): ReactElement {
  const t = useStrings();
  const reset = useMutation({
    mutationFn: () => api.request('POST /terminal/attendants/:id/reset-pin', { params: { id } }),
  });
  if (reset.data)
    return <TemporaryPinDialog name={name} pin={reset.data.temporaryPin} onClose={onClose} />;

  return (
    <ConfirmDialog
      title={t('resetPinOf', { name })}
      confirmLabel={t('reset')}
      mutation={reset}
      onClose={onClose}
    >
      <p className="muted">{t('resetAdvice')}</p>
    </ConfirmDialog>
  );
}

export function RemoveDialog({
  attendant: { id, name },
  onClose,
}: AttendantDialogProps): ReactElement {
  const t = useStrings();
  const removal = useMutation({
    mutationFn: () => api.request('DELETE /terminal/attendants/:id', { params: { id } }),
    onSuccess: () => onClose(),
  });
  return (
    <ConfirmDialog
      title={t('removeName', { name })}
      confirmLabel={t('remove')}
      variant="danger"
      mutation={removal}
      onClose={onClose}
    >
      <p className="muted">{t('removeAdvice')}</p>
    </ConfirmDialog>
  );
}

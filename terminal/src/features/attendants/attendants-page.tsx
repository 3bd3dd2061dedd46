import type { Attendant } from '@fuel-card/server/features/forecourt/contract';
import { useQuery } from '@tanstack/react-query';
import { KeyRound, Trash, UserPlus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { attendantsQuery } from '../../platform/terminal-state.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { AddDialog, RemoveDialog, ResetPinDialog } from './attendant-dialogs.tsx';
import { useStrings } from './strings.ts';

type OpenDialog = { name: 'add' } | { name: 'reset' | 'remove'; attendant: Attendant };

export function AttendantsPage(): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const navigate = useNavigate();
  const attendants = useQuery(attendantsQuery);
  const [dialog, setDialog] = useState<OpenDialog>();

  function closeDialog(): void {
    setDialog(undefined);
    void attendants.refetch();
  }

  return (
    <Page
      title={t('title')}
      onBack={() => void navigate('/station')}
      footer={
        <Button icon={UserPlus} onClick={() => setDialog({ name: 'add' })}>
          {t('addAttendant')}
        </Button>
      }
    >
      {!attendants.data && <QueryPlaceholder query={attendants} />}
      <ul>
        {attendants.data?.map((attendant) => (
          <ListRow key={attendant.id} title={attendant.name} detail={tCommon(attendant.role)}>
            {attendant.role === 'attendant' && (
              <>
                <IconButton
                  icon={KeyRound}
                  label={t('resetPinOf', { name: attendant.name })}
                  onClick={() => setDialog({ name: 'reset', attendant })}
                />
                <IconButton
                  icon={Trash}
                  label={t('removeName', { name: attendant.name })}
                  onClick={() => setDialog({ name: 'remove', attendant })}
                />
              </>
            )}
          </ListRow>
        ))}
      </ul>
      <p className="caption">{t('supervisorsAdvice')}</p>
      {dialog?.name === 'add' && <AddDialog onClose={closeDialog} />}
      {dialog?.name === 'reset' && (
        <ResetPinDialog attendant={dialog.attendant} onClose={closeDialog} />
      )}
      {dialog?.name === 'remove' && (
        <RemoveDialog attendant={dialog.attendant} onClose={closeDialog} />
      )}
    </Page>
  );
}

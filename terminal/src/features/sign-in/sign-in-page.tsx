import type { Attendant } from '@fuel-card/server/features/forecourt/contract';
import { useQuery } from '@tanstack/react-query';
import { UserRound, Users } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { attendantsQuery } from '../../platform/terminal-state.ts';
import { LanguageChoice } from '../../ui/language-choice.tsx';
import { ListRow } from '../../ui/list.tsx';
import { Page } from '../../ui/page.tsx';
import { MessageState, QueryPlaceholder } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { PinEntry } from './pin-entry.tsx';
import { useStrings } from './strings.ts';

export function SignInPage(): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const attendants = useQuery(attendantsQuery);
  const [selectedAttendant, setSelectedAttendant] = useState<Attendant>();

  if (selectedAttendant) {
    return (
      <PinEntry attendant={selectedAttendant} onBack={() => setSelectedAttendant(undefined)} />
    );
  }
  if (!attendants.data) return <QueryPlaceholder query={attendants} />;
  if (attendants.data.length === 0) {
    return <MessageState icon={Users} title={t('noAttendants')} advice={t('noAttendantsAdvice')} />;
  }
  return (
    <Page title={t('title')} footer={<LanguageChoice />}>
      <ul>
        {attendants.data.map((attendant) => (
          <ListRow
            key={attendant.id}
            icon={UserRound}
            title={attendant.name}
            detail={tCommon(attendant.role)}
            onClick={() => setSelectedAttendant(attendant)}
          />
        ))}
      </ul>
    </Page>
  );
}

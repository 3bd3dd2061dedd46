import type { Approval } from '@fuel-card/server/features/books/contract';
import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { CellNote } from '../../../ui/fields.tsx';
import { reviewStrings } from '../review/strings.ts';
import { approvalStrings } from './strings.ts';

/** What a request concerns, besides its holder. */
export function ApprovalSubject({ approval }: { approval: Approval }): ReactElement {
  const { networkAccount } = useStrings(approvalStrings);
  const { kinds } = useStrings(reviewStrings);
  const { subjectName, reviewKind, resolution } = approval;
  return (
    <>
      {resolution === 'network' && <div>{networkAccount}</div>}
      {reviewKind ? (
        <CellNote>
          {kinds[reviewKind]} · {subjectName}
        </CellNote>
      ) : (
        subjectName
      )}
    </>
  );
}

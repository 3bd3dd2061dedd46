import { MAX_REPORT_ANSWER_LENGTH } from '@fuel-card/domain/support';
import type { TopUpReport } from '@fuel-card/server/features/support/contract';
import type { ReactElement } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { Instant } from '../../../ui/fields.tsx';
import { Section } from '../../../ui/page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { Facts } from '../facts.tsx';
import { ReportStatusBadge } from './report-status-badge.tsx';
import { reportStrings } from './strings.ts';

export function ReportSection({
  topUpId,
  report,
}: {
  topUpId: string;
  report: TopUpReport;
}): ReactElement {
  const strings = useStrings(reportStrings);
  const labels = useStrings(labelStrings);
  const closeDialog = (
    <ActionDialog<{ answer: string }>
      label={strings.close}
      description={strings.closeEffect}
      onSubmit={(body) =>
        api.request('POST /staff/top-up-reports/:id/close', { params: { id: topUpId }, body })
      }
    >
      <TextInput
        source="answer"
        label={strings.answer}
        validate={[required(), maxLength(MAX_REPORT_ANSWER_LENGTH)]}
        multiline
      />
    </ActionDialog>
  );
  return (
    <Section title={strings.report} actions={report.status === 'open' && closeDialog}>
      <Facts
        facts={{
          [labels.status]: <ReportStatusBadge status={report.status} />,
          [labels.date]: <Instant instant={report.createdAt} />,
          [strings.operatorReference]: report.operatorReference,
          [strings.answer]: report.answer,
        }}
      />
    </Section>
  );
}

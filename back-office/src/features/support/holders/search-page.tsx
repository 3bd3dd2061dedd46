import type { HolderMatch } from '@fuel-card/server/features/support/contract';
import { Box, Card } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { required, TextInput } from 'react-admin';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { RowLink } from '../../../ui/fields.tsx';
import { Page, Section } from '../../../ui/page.tsx';
import { RequestForm, SubmitButton } from '../../../ui/request-form.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { RecordTable } from '../record-table.tsx';
import { CardStatusBadge } from './card-status-badge.tsx';
import { holderStrings, searchStrings } from './strings.ts';

/** It is no react-admin list, whose filter would put the phone number in the URL. */
export function SearchPage(): ReactElement {
  const strings = useStrings(searchStrings);
  const { holder, status } = useStrings(labelStrings);
  const { phone, noPhone, city, company } = useStrings(holderStrings);
  const [matches, setMatches] = useState<{ items: HolderMatch[]; hasMore: boolean }>();

  async function searchHolders(body: { text: string }): Promise<void> {
    setMatches(undefined);
    setMatches(await api.request('POST /staff/holder-searches', { body }));
  }

  return (
    <Page title={strings.title} description={strings.description}>
      <Card sx={{ p: { xs: 2, sm: 3 } }}>
        <Box role="search" sx={{ maxWidth: 480 }}>
          <RequestForm onSubmit={searchHolders}>
            <TextInput
              source="text"
              type="search"
              label={strings.text}
              helperText={strings.textHint}
              validate={required()}
              autoComplete="off"
              autoFocus
            />
            <SubmitButton sx={{ mt: 1 }}>{strings.search}</SubmitButton>
          </RequestForm>
        </Box>
      </Card>
      {matches && (
        <Section title={strings.matches} description={matches.hasMore && strings.tooManyMatches}>
          <RecordTable
            title={strings.title}
            emptyText={strings.noMatches}
            rows={matches.items}
            columns={{
              [holder]: ({ id, fullName }) => <RowLink to={`/holders/${id}`}>{fullName}</RowLink>,
              [phone]: ({ phoneSuffix }) => (phoneSuffix ? `…${phoneSuffix}` : noPhone),
              [city]: (match) => match.city,
              [company]: ({ companyName }) => companyName,
              [status]: (match) => <CardStatusBadge status={match.status} />,
            }}
          />
        </Section>
      )}
    </Page>
  );
}

import { formatNumber } from '@fuel-card/domain/format';
import type { StaffLogEntry, StaffMember } from '@fuel-card/server/features/staff/contract';
import { Box, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { isPlainObject } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useGetList, useTranslate } from 'react-admin';
import { api } from '../../platform/api.ts';
import { useLanguage, useStrings } from '../../platform/strings.ts';
import { Instant, NO_VALUE } from '../../ui/fields.tsx';
import { SearchFilter, SelectFilter } from '../../ui/list/filters.tsx';
import { ListColumn } from '../../ui/list/list-column.tsx';
import { ListPage } from '../../ui/list/list-page.tsx';
import { labelStrings } from '../../ui/strings.ts';
import { logStrings } from './strings.ts';

const MAX_FILTER_MEMBERS = 1_000;

const Column = ListColumn<StaffLogEntry>;

function useDescribeAction(): (action: string) => string {
  const translate = useTranslate();
  return (action) => translate(`logActions.${action}`, { _: action });
}

function LogFilters(): ReactElement {
  const strings = useStrings(logStrings);
  const describeAction = useDescribeAction();
  const { data: members = [] } = useGetList<StaffMember>('members', {
    sort: { field: 'fullName', order: 'ASC' },
    pagination: { page: 1, perPage: MAX_FILTER_MEMBERS },
  });
  const { data: actions = [] } = useQuery({
    queryKey: ['log-actions'],
    queryFn: async () => (await api.request('GET /staff/log-actions')).items,
  });
  const actionOptions = actions
    .map((action) => [action, describeAction(action)] as const)
    .sort(([, firstLabel], [, secondLabel]) => firstLabel.localeCompare(secondLabel));
  const memberOptions = members.map(({ id, fullName }) => [id, fullName] as const);
  return (
    <>
      <SearchFilter />
      <SelectFilter
        source="staffId"
        label={strings.member}
        options={Object.fromEntries(memberOptions)}
      />
      <SelectFilter
        source="action"
        label={strings.action}
        options={Object.fromEntries(actionOptions)}
      />
    </>
  );
}

function EntryDetails({ details }: Pick<StaffLogEntry, 'details'>): ReactElement | null {
  const strings = useStrings(logStrings);
  const language = useLanguage();
  const translate = useTranslate();
  if (Object.keys(details).length === 0) return null;

  function formatValue(field: string, value: unknown): string {
    if (value === null || value === undefined || value === '') return NO_VALUE;
    if (typeof value === 'string')
      return translate(`logValues.${field}.${value}`, { _: '%{value}', value });
    if (typeof value === 'number') return formatNumber(value, language);
    if (typeof value === 'boolean') return value ? strings.yes : strings.no;
    const isChange = isPlainObject(value) && 'to' in value;
    return isChange
      ? `${formatValue(field, value.from)} → ${formatValue(field, value.to)}`
      : JSON.stringify(value);
  }

  return (
    <Box
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        columnGap: 2,
        minWidth: 240,
        maxWidth: 440,
        overflowWrap: 'anywhere',
      }}
    >
      {Object.entries(details).map(([field, value]) => (
        <span key={field}>
          <Typography variant="caption" color="textSecondary">
            {translate(`logFields.${field}`, { _: field })}
          </Typography>{' '}
          {formatValue(field, value)}
        </span>
      ))}
    </Box>
  );
}

export function LogList(): ReactElement {
  const strings = useStrings(logStrings);
  const labels = useStrings(labelStrings);
  const describeAction = useDescribeAction();

  function renderSubject({ subjectName, cardId, holderName }: StaffLogEntry): ReactElement {
    return (
      <>
        <div>{subjectName}</div>
        {cardId && <div>{strings.describeHolder(holderName || cardId)}</div>}
      </>
    );
  }

  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      sort={{ field: 'sequence', order: 'DESC' }}
      filters={<LogFilters />}
    >
      <Column
        source="sequence"
        label={labels.date}
        render={({ createdAt }) => <Instant instant={createdAt} />}
      />
      <Column
        label={strings.member}
        render={({ staffName }) => staffName ?? strings.serverCommand}
        sx={{ minWidth: 140 }}
      />
      <Column
        label={strings.action}
        render={({ action }) => describeAction(action)}
        sx={{ minWidth: 160, fontWeight: 600 }}
      />
      <Column label={strings.subject} render={renderSubject} sx={{ minWidth: 180 }} />
      <Column
        label={strings.details}
        render={({ details }) => <EntryDetails details={details} />}
      />
    </ListPage>
  );
}

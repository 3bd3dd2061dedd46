import { Card } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { ListBase } from 'react-admin';
import { ListTable } from '../../../ui/list-page.tsx';

interface StationTableProps {
  resource: string;
  stationId: string;
  title: string;
  emptyText: string;
  children: ReactNode;
}

/** The rows of `resource` that belong to one station. */
export function StationTable({ resource, stationId, ...table }: StationTableProps): ReactElement {
  return (
    <ListBase
      resource={resource}
      filter={{ stationId }}
      sort={{ field: 'name', order: 'ASC' }}
      perPage={25}
      storeKey={false}
      disableSyncWithLocation
    >
      <Card>
        <ListTable {...table} />
      </Card>
    </ListBase>
  );
}

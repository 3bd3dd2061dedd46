import type { ReactElement } from 'react';
import { DataTable, type DataTableColumnProps } from 'react-admin';

/** A `DataTable.Col` whose cells carry the label that `TableFrame` shows on a phone. */
export function ListColumn<Row extends object>(props: DataTableColumnProps<Row>): ReactElement {
  const labelText = typeof props.label === 'string' ? props.label : undefined;
  return <DataTable.Col<Row> {...props} data-label={labelText} />;
}

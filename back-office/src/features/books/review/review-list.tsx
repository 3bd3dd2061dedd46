import type { ReactElement } from 'react';
import { useStrings } from '../../../platform/strings.ts';
import { SearchFilter, SelectFilter } from '../../../ui/list/filters.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { booksStrings } from '../strings.ts';
import { ReviewColumns } from './review-columns.tsx';
import { reviewStrings } from './strings.ts';

export function ReviewList(): ReactElement {
  const strings = useStrings(reviewStrings);
  const { status } = useStrings(labelStrings);
  const { openStates } = useStrings(booksStrings);
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      sort={{ field: 'createdAt', order: 'ASC' }}
      filterDefaultValues={{ isOpen: 'true' }}
      filters={
        <>
          <SearchFilter label={strings.search} />
          <SelectFilter source="isOpen" label={status} options={openStates} />
          <SelectFilter source="kind" label={strings.columns.kind} options={strings.kinds} />
        </>
      }
    >
      <ReviewColumns />
    </ListPage>
  );
}

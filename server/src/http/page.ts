/** The query of a back-office list. A route adds its own filters. */
export interface PageQuery {
  /** Starts at 1. */
  page?: number;
  perPage?: number;
  sort?: string;
  order?: 'ASC' | 'DESC';
  /** Search text. */
  q?: string;
}

export interface Page<Item> {
  items: Item[];
  hasNextPage: boolean;
  /** Absent when the list is too long to count quickly. */
  total?: number;
}

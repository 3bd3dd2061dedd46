export const sql = `
-- For deleting an account.
create index on review_items (card_id);
`;

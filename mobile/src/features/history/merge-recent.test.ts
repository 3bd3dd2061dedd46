import { expect, test } from '@jest/globals';
import { mergeRecent } from './merge-recent.ts';

function createPage(ids, updatedAtMs, nextCursor?) {
  return { items: ids.map((id) => ({ id })), updatedAtMs, nextCursor };
}

const STORED_PAGE = createPage(['3', '2', '1'], 100, 'cursor');

test('newer transactions that overlap the stored page extend it', () => {
  const merged = mergeRecent(createPage(['4', '3'], 200), STORED_PAGE);

  expect(merged).toEqual(createPage(['4', '3', '2', '1'], 200, 'cursor'));
});

test('the stored page is left out if transactions may be missing between the two', () => {
  const recent = createPage(['9', '8'], 200);

  expect(mergeRecent(recent, STORED_PAGE)).toBe(recent);
});

test('a stored page that is newer than Home is used as it is', () => {
  expect(mergeRecent(createPage(['2', '1'], 50), STORED_PAGE)).toBe(STORED_PAGE);
});

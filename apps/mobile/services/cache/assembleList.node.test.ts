import { expect, test } from 'vitest';
import { assembleList } from './assembleList';

const task = (id, status = 'todo', version = 1) => ({ id, status, version });
const page = (fetchedAt, items, nextCursor = null) => [{ items, nextCursor, fetchedAt }];
const arrived = (at, record) => ({ id: record.id, version: record.version, record, at });
const isOpen = ({ status }) => status !== 'done';
const list = (parts) =>
  assembleList({
    recent: [],
    withUnsent: (records) => records,
    matches: () => true,
    order: (a, b) => a.id.localeCompare(b.id),
    ...parts,
  });

test('a late event never shows an older version', () => {
  const pages = page(10, [task('a', 'done', 3)]);
  expect(list({ pages, recent: [arrived(11, task('a', 'todo', 2))] })).toEqual(pages[0].items);
});

test('a fetch wins over a higher version that came before it, as after a restore', () => {
  const pages = page(10, [task('a', 'todo', 1), task('b')]);
  const recent = [arrived(8, task('a', 'done', 4)), { id: 'b', version: 99, at: 9 }];
  expect(list({ pages, recent })).toEqual(pages[0].items);
});

test('a record that arrived before a fetch which lacks it is gone, and one since is not', () => {
  const recent = [arrived(9, task('a')), arrived(11, task('b'))];
  expect(list({ pages: page(10, []), recent })).toEqual([task('b')]);
});

test('a new record waits for its own page, but an unsent one shows at once', () => {
  const pages = page(10, [task('b')], 'more');
  const recent = [arrived(11, task('a')), arrived(12, task('y'))];
  const withUnsent = (records) => records.set('z', task('z'));
  expect(list({ pages, recent, withUnsent })).toEqual([task('a'), task('b'), task('z')]);
});

test('a filter that was never fetched is worked out from the wider list', () => {
  const source = { pages: page(10, [task('a'), task('b', 'in_progress')]), covers: isOpen };
  const recent = [arrived(9, task('deleted since'))];
  expect(list({ source, recent, matches: ({ status }) => status === 'todo' })).toEqual([task('a')]);
});

test('an old copy of a filter gives way to a newer wider list', () => {
  const pages = page(1, [task('changed'), task('deleted'), task('finished', 'done')]);
  const fresh = [task('changed', 'in_progress', 2), task('new')];
  expect(list({ pages, source: { pages: page(10, fresh), covers: isOpen } })).toEqual([
    fresh[0],
    task('finished', 'done'),
    fresh[1],
  ]);
});

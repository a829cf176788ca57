import { expect, test } from 'vitest';
import { rowsByPage } from './paging';
import { toHtml } from './toHtml';

const printout = (rows, rest) => ({
  name: 'Sheet',
  from: 'Shop',
  title: 'Wages',
  table: { columns: [{ title: 'Name', share: 1 }], rows },
  ...rest,
});
const html = (page, language = 'en') => toHtml(page, language, (n, of) => `Page ${n} of ${of}`);
const numbered = (length) => Array.from({ length }, (_, index) => [`Row ${index}`]);

test('no text becomes markup, wherever it stands', () => {
  const tag = '</title><script>"x"</script>';
  const passage = { label: tag, name: tag, text: tag };
  const fact = { label: tag, value: tag };
  const page = html({
    ...{ name: tag, from: tag, title: tag, subtitle: tag, stamp: { text: tag, tone: 'good' } },
    ...{ parties: [passage], notes: [passage], facts: [fact], totals: [fact] },
    table: { columns: [{ title: tag, share: 1 }], rows: [[tag]] },
  });
  expect(page).not.toMatch(/<script|"x"/);
});

test.each([
  ['HP LaserJet طابعة مع حبر', 'ar', 'rtl'],
  ['HP LaserJet Pro M404 طابعة', 'ar', 'rtl'],
  ['HP LaserJet طابعة مع حبر', 'en', 'rtl'],
  ['ورق A4', 'en', 'rtl'],
  ['رقية signed for the delivery', 'en', 'ltr'],
  ['Cold storage (40 pallets)', 'ar', 'ltr'],
  ['+964 770 123 4567', 'ar', 'ltr'],
])('"%s" on a page in %s runs %s', (line, language, direction) => {
  expect(html(printout([[line]]), language)).toContain(`<bdi dir="${direction}">${line}</bdi>`);
});

test('a mark that overrides the direction is dropped', () => {
  expect(html(printout([['Sa\u202era']]))).toContain('>Sara<');
});

test('every page has the heading and its number, and the totals come once', () => {
  const totals = [{ label: 'Total', value: '5' }];
  const pages = html(printout(numbered(70), { totals }))
    .split('<article')
    .slice(1);
  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => {
    expect(page).toMatch(new RegExp(`Wages.*Page ${index + 1} of 3.*Name`, 's'));
    expect(page.includes('Total')).toBe(index === 2);
  });
});

test('whatever the length, every row prints once, in order, and no page is empty', () => {
  for (let length = 1; length < 90; length++) {
    const pages = rowsByPage(printout(numbered(length), { notes: [{ text: 'a\nb\nc' }] }));
    expect(pages.flat()).toEqual(numbered(length));
    expect(pages.every((rows) => rows.length > 0)).toBe(true);
  }
});

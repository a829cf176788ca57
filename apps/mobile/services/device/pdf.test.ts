import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharePdf } from './pdf';

const mockFiles = new Set();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => {
    mockFiles.add('file:///cache/Print/random.pdf');
    return { uri: 'file:///cache/Print/random.pdf' };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    async move(target, { overwrite } = {}) {
      if (mockFiles.has(target.uri) && !overwrite) throw new Error('The destination exists');
      mockFiles.delete(this.uri);
      mockFiles.add(target.uri);
    }
  },
}));

test('a page is printed on A4 and shared under a safe file name, again and again', async () => {
  await sharePdf('<p>First</p>', '../2027/0001');
  await sharePdf('<p>Second</p>', '../2027/0001');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>Second</p>', width: 595, height: 842 }),
  );
  expect([...mockFiles]).toEqual(['file:///cache/-2027-0001.pdf']);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/-2027-0001.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

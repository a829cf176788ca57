import { shareAsync } from 'expo-sharing';
import { saveCsv } from './csvFile';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create({ overwrite } = {}) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error('The file exists');
    }
    write(bytes) {
      mockFiles.set(this.uri, [...bytes]);
    }
  },
}));

test('a second export replaces the first, and is shared as UTF-8 with its byte order mark', async () => {
  await saveCsv('timesheet.csv', '\ufeffold');
  await saveCsv('timesheet.csv', '\ufeffم');

  expect(mockFiles.get('file:///cache/timesheet.csv')).toEqual([0xef, 0xbb, 0xbf, 0xd9, 0x85]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/timesheet.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

import { getDocumentAsync } from 'expo-document-picker';
import { pastedList, pickListFile } from './listFile';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { bytes: async () => mockFiles.get(uri), delete: () => mockFiles.delete(uri) };
  },
}));

const picks = (size) =>
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'staff.csv', uri: 'file:///copy', size }],
  });

test('a chosen file is sent byte for byte, and its copy is deleted', async () => {
  mockFiles.set('file:///copy', Uint8Array.of(0xff, 0xfe, 0x45, 0x06));
  picks(4);
  expect(await pickListFile()).toEqual({ fileName: 'staff.csv', base64: '//5FBg==' });
  expect(mockFiles.size).toBe(0);
});

test('backing out gives nothing, and a large file is refused unread', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickListFile()).toBeUndefined();
  picks(3 * 2 ** 20);
  await expect(pickListFile()).rejects.toMatchObject({ code: 'file_too_large' });
});

test('pasted Arabic is sent as marked UTF-8', () => {
  expect(pastedList('م').base64).toBe('77u/2YU=');
});

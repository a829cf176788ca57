import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto } from './photo';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picture = { width: 4001, height: 3000, saveAsync: async () => ({ base64: '/9j/' }) };
const editor = {
  crop: jest.fn(() => editor),
  resize: jest.fn(() => editor),
  renderAsync: jest.fn(async () => picture),
};
ImageManipulator.manipulate.mockReturnValue(editor);

test('a camera-sized photo becomes its small centre square', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
  expect(await pickPhoto()).toBe('/9j/');
  expect(editor.crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
  expect(editor.resize).toHaveBeenCalledWith({ width: 256, height: 256 });
});

test('backing out of the picker gives nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto()).toBeUndefined();
});

test('a file that cannot be drawn is refused', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///broken.jpg' }] });
  editor.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
  await expect(pickPhoto()).rejects.toMatchObject({ code: 'not_a_picture' });
});

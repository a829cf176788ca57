import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { pickPhoto, pickWorkPhotos } from './photo';

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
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

test('a work photo is scaled down until it is under 300 kB, and gets a thumbnail', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///grill.jpg' }] });
  const [tooLarge, small] = [500_000, 390_000].map((length) => 'A'.repeat(length));
  const save = jest.spyOn(picture, 'saveAsync');
  for (const base64 of [tooLarge, small]) save.mockResolvedValueOnce({ base64 });
  editor.resize.mockClear();

  expect(await pickWorkPhotos('camera', 20)).toEqual([{ base64: small, thumbnail: '/9j/' }]);
  expect(editor.resize.mock.calls.flat()).toEqual([
    { width: 1600 },
    { width: 1280 },
    { width: 200, height: 200 },
  ]);
});

test('the gallery gives no more than the task has room for', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: Array(5).fill({ uri: 'file:///a.jpg' }) });
  expect(await pickWorkPhotos('gallery', 2)).toHaveLength(2);
});

test('a camera that is not allowed says so', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(pickWorkPhotos('camera', 20)).rejects.toMatchObject({ code: 'camera_denied' });
});

// Stands in for expo-image-picker's camera, and for expo-image-manipulator.

/** What the user will do when the system asks, and when the camera opens. */
export const camera = { isAllowed: true, isCancelled: false };

const shot = { uri: 'file:///cache/ImagePicker/shot.jpg', width: 3024, height: 4032 };

export const picker = {
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: async () => ({ granted: camera.isAllowed }),
  async launchCameraAsync() {
    if (!camera.isAllowed) throw new Error('User rejected permissions');
    return camera.isCancelled
      ? { canceled: true, assets: null }
      : { canceled: false, assets: [shot] };
  },
};

/** In base64: begins as a JPEG does, and then names its size. */
export const jpegOf = (width, height) =>
  Buffer.from(`\xff\xd8\xff\xe0 ${width}x${height}`, 'latin1').toString('base64');

const editing = ({ width, height }) => ({
  crop: editing,
  // A side that is left out keeps the picture's proportions.
  resize: (to) =>
    editing({
      width: to.width ?? Math.round((width * to.height) / height),
      height: to.height ?? Math.round((height * to.width) / width),
    }),
  renderAsync: async () => ({
    width,
    height,
    saveAsync: async ({ base64 }) => ({ base64: base64 ? jpegOf(width, height) : undefined }),
  }),
});

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: (source) => editing(source === shot.uri ? shot : source) },
};

import { Refusal } from '@ttpm/domain/refusal';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { WaitingPhoto } from './photoTypes';

// Every picture here is drawn afresh, which drops its metadata, such as where it was taken.

const notAPicture = () => new Refusal('not_a_picture', 'That file could not be read as a picture.');

const open = (uri: string) => ImageManipulator.manipulate(uri).renderAsync();

async function toJpeg(picture: ImageRef, compress: number): Promise<string> {
  const { base64 } = await picture.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
  if (!base64) throw notAPicture();
  return base64;
}

/** The centre of a picture, as a small square JPEG. */
async function toSquare(picture: ImageRef, side: number, compress: number): Promise<string> {
  const { width, height } = picture;
  const shorter = Math.min(width, height);
  const square = await ImageManipulator.manipulate(picture)
    .crop({
      originX: Math.floor((width - shorter) / 2),
      originY: Math.floor((height - shorter) / 2),
      width: shorter,
      height: shorter,
    })
    .resize({ width: side, height: side })
    .renderAsync();
  return toJpeg(square, compress);
}

/** Sharp at the largest avatar's size, and around 15 kB to send. */
const portraitSide = 256;

/** A JPEG in base64, or nothing if the user backs out. The system's picker needs no permission. */
export async function pickPhoto(): Promise<string | undefined> {
  try {
    const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
    return assets?.[0] && (await toSquare(await open(assets[0].uri), portraitSide, 0.8));
  } catch {
    throw notAPicture();
  }
}

const targetBytes = 300_000;
const thumbnailSide = 200;

/** Tried in turn. The last brings even pure noise under the target. */
const attempts = [
  { longerSide: 1600, compress: 0.7 },
  { longerSide: 1280, compress: 0.6 },
  { longerSide: 960, compress: 0.5 },
  { longerSide: 640, compress: 0.5 },
];

async function within(picture: ImageRef, longerSide: number): Promise<ImageRef> {
  const { width, height } = picture;
  if (Math.max(width, height) <= longerSide) return picture;
  const size = width >= height ? { width: longerSide } : { height: longerSide };
  return ImageManipulator.manipulate(picture).resize(size).renderAsync();
}

async function shrink(uri: string): Promise<WaitingPhoto> {
  let picture = await open(uri);
  let base64 = '';
  for (const { longerSide, compress } of attempts) {
    picture = await within(picture, longerSide);
    base64 = await toJpeg(picture, compress);
    if (base64.length * 0.75 <= targetBytes) break;
  }
  return { base64, thumbnail: await toSquare(picture, thumbnailSide, 0.6) };
}

export type PhotoSource = 'camera' | 'gallery';

/** Up to `most` photos of about 300 kB each, and none if the user backs out. */
export async function pickWorkPhotos(source: PhotoSource, most: number): Promise<WaitingPhoto[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new Refusal('camera_denied', 'The camera is not allowed.');
  }
  try {
    const { assets } = await (source === 'camera'
      ? launchCameraAsync({ cameraType: CameraType.back })
      : launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most }));
    const photos: WaitingPhoto[] = [];
    // One at a time: a camera's picture takes some 50 MB while it is open.
    for (const { uri } of assets?.slice(0, most) ?? []) photos.push(await shrink(uri));
    return photos;
  } catch {
    throw notAPicture();
  }
}

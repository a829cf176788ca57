import { Refusal } from '@ttpm/domain/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Sharp at the largest avatar's size, and around 15 kB to send. */
const side = 256;

/** Redrawing the picture also drops its metadata, such as where it was taken. */
async function toSmallSquare(uri: string): Promise<string | undefined> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = original;
  const shorter = Math.min(width, height);
  const square = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - shorter) / 2),
      originY: Math.floor((height - shorter) / 2),
      width: shorter,
      height: shorter,
    })
    .resize({ width: side, height: side })
    .renderAsync();
  return (await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true })).base64;
}

/** A JPEG in base64, or nothing if the user backs out. The system's picker needs no permission. */
export async function pickPhoto(): Promise<string | undefined> {
  try {
    const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
    return assets?.[0] && (await toSmallSquare(assets[0].uri));
  } catch {
    throw new Refusal('not_a_picture', 'That file could not be read as a picture.');
  }
}

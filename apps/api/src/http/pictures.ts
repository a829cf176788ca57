import { Refusal } from '@ttpm/domain/refusal';

/** How each kind of file begins, in hexadecimal. SVG is left out, since it can hold scripts. */
const signatures = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};

/** Judges a file by its bytes, and refuses one that is no picture. */
export function pictureTypeOf(bytes: Buffer): string {
  const start = bytes.toString('hex', 0, 12);
  const [type] = Object.entries(signatures).find(([, signature]) => signature.test(start)) ?? [];
  if (!type) throw new Refusal('not_a_picture', 'A photo is a JPEG, PNG or WebP picture.');
  return type;
}

export const toDataUri = (bytes: Buffer) =>
  `data:${pictureTypeOf(bytes)};base64,${bytes.toString('base64')}`;

import { fileTooLarge, maxImportBytes } from '@ttpm/domain/people/importLimits';
import { getDocumentAsync } from 'expo-document-picker';
import { readBytes } from './readBytes';

export interface ListFile {
  fileName: string;
  base64: string;
}

const toBase64 = (bytes: Uint8Array) =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

/** Nothing if the user backs out. Any file may be chosen, since phones label CSV files in many ways. */
export async function pickListFile(): Promise<ListFile | undefined> {
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file) return undefined;
  if ((file.size ?? 0) > maxImportBytes) throw fileTooLarge();
  return { fileName: file.name, base64: toBase64(await readBytes(file)) };
}

export function pastedList(text: string): ListFile {
  // The byte order mark tells the server that this is UTF-8, however short it is.
  const bytes = new TextEncoder().encode(`\ufeff${text}`);
  if (bytes.length > maxImportBytes) throw fileTooLarge();
  return { fileName: '', base64: toBase64(bytes) };
}

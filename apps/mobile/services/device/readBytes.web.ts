import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readBytes({ file, uri }: DocumentPickerAsset): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  return new Uint8Array((await file?.arrayBuffer()) ?? []);
}

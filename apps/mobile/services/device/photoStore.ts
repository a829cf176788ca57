import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore, WaitingPhoto } from './photoTypes';

/** Among the documents, since the system empties the cache folder when it likes. */
const folderOf = (userId: string) => new Directory(Paths.document, 'waiting-photos', userId);

const fileOf = (userId: string, id: string) => new File(folderOf(userId), `${id}.json`);

export const photoStore: PhotoStore = {
  async write(userId, id, photo) {
    const file = fileOf(userId, id);
    file.create({ intermediates: true, overwrite: true });
    file.write(JSON.stringify(photo));
  },
  async read(userId, id) {
    const file = fileOf(userId, id);
    return file.exists ? (JSON.parse(await file.text()) as WaitingPhoto) : undefined;
  },
  async remove(userId, id) {
    const file = fileOf(userId, id);
    if (file.exists) file.delete();
  },
  async removeAll(userId) {
    const folder = folderOf(userId);
    if (folder.exists) folder.delete();
  },
};

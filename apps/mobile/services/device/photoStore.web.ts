import type { PhotoStore, WaitingPhoto } from './photoTypes';

const storeName = 'photos';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('waiting-photos');
    opening.onupgradeneeded = () => opening.result.createObjectStore(storeName);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  });
}

/** Resolves once the transaction is on disk. Safari drops idle connections, so each call opens its own. */
async function inStore<Result>(
  mode: IDBTransactionMode,
  ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(storeName, mode, { durability: 'strict' });
    const request = ask(transaction.objectStore(storeName));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export const photoStore: PhotoStore = {
  async write(userId, id, photo) {
    await inStore('readwrite', (store) => store.put(photo, [userId, id]));
  },
  read: (userId, id) =>
    inStore<WaitingPhoto | undefined>('readonly', (store) => store.get([userId, id])),
  remove: (userId, id) => inStore('readwrite', (store) => store.delete([userId, id])),
  // An array sorts after every string, so this range holds all of one user's keys.
  removeAll: (userId) =>
    inStore('readwrite', (store) => store.delete(IDBKeyRange.bound([userId], [userId, []]))),
};

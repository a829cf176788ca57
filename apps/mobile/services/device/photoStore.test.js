import { photoStore } from './photoStore';

// As the library does, this refuses to write to, or delete, what is not there.
jest.mock('expo-file-system', () => {
  const disk = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get paths() {
      return [...disk.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.paths.length > 0;
    }
    create({ intermediates }) {
      if (!intermediates) throw new Error('No such folder');
      disk.set(this.uri, '');
    }
    write(text) {
      if (!this.exists) throw new Error('No such file');
      disk.set(this.uri, text);
    }
    async text() {
      return disk.get(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error('No such file');
      this.paths.forEach((path) => disk.delete(path));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'documents' } };
});

const photo = { base64: '/9j/full', thumbnail: '/9j/small' };

test("a photo waits for its own user, and goes alone or with that user's others", async () => {
  for (const id of ['one', 'two']) await photoStore.write('cook', id, photo);
  await photoStore.write('waiter', 'three', photo);
  expect(await photoStore.read('waiter', 'one')).toBeUndefined();

  await photoStore.remove('cook', 'one');
  await photoStore.remove('cook', 'one');
  expect(await photoStore.read('cook', 'one')).toBeUndefined();
  expect(await photoStore.read('cook', 'two')).toEqual(photo);

  await photoStore.removeAll('cook');
  expect(await photoStore.read('cook', 'two')).toBeUndefined();
  expect(await photoStore.read('waiter', 'three')).toEqual(photo);
});

/** A photo and its thumbnail, each a JPEG in base64. */
export interface WaitingPhoto {
  base64: string;
  thumbnail: string;
}

/** Holds photos until they are sent. The key-value store is too small, and the queue needs it. */
export interface PhotoStore {
  write(userId: string, id: string, photo: WaitingPhoto): Promise<void>;
  read(userId: string, id: string): Promise<WaitingPhoto | undefined>;
  remove(userId: string, id: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
}

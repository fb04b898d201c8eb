import { photoIdOf, photoPath, type PhotoSize } from '@partiu/contract';
import { serverUrl } from '../services/http';

/** One size of a photo, at the address by which this phone reaches the server. */
export function photoUri(url: string | null | undefined, size: PhotoSize) {
  const id = url && photoIdOf(url);
  return id ? serverUrl(photoPath(id, size)) : undefined;
}

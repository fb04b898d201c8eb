import { photoPath, type PhotoSize } from '@partiu/contract';
import type { Context } from '../../context';

export const photoUrl = ({ settings }: Context, id: string, size: PhotoSize) =>
  settings.publicUrl + photoPath(id, size);

export const optionalPhotoUrl = (ctx: Context, id: string | null | undefined, size: PhotoSize) =>
  id ? photoUrl(ctx, id, size) : null;

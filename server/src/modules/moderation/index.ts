import type { moderationEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { blockAuthor, listBlocks, unblockAuthor } from './blocks';
import { createReport } from './reports';

export const moderation = defineModule<typeof moderationEndpoints>({
  createReport,
  blockAuthor,
  listBlocks,
  unblockAuthor,
});

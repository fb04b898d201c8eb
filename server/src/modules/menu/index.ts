import type { menuEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { createMenuItem, deleteMenuItem, updateMenuItem } from './items';
import { getMenu } from './readMenu';
import { createMenuSection, deleteMenuSection, updateMenuSection } from './sections';

export const menu = defineModule<typeof menuEndpoints>({
  getMenu,
  createMenuSection,
  updateMenuSection,
  deleteMenuSection,
  createMenuItem,
  updateMenuItem,
  deleteMenuItem,
});

import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';

const menuItem = z.object({
  id: z.string(),
  sectionId: z.string(),
  name: z.string(),
  description: z.string(),
  priceCents: z.number(),
  photo: z.string().nullable(),
  soldOut: z.boolean(),
  order: z.number(),
});
export type MenuItem = z.input<typeof menuItem>;

const sectionHead = z.object({
  id: z.string(),
  venueId: z.string(),
  name: z.string(),
  order: z.number(),
});
const menuSection = sectionHead.extend({ items: z.array(menuItem) });
export type MenuSection = z.input<typeof menuSection>;

// `order` is the place to move to, from 0. Its neighbours make room.
const sectionInput = z.object({
  name: field.line(),
  order: field.count(0, limits.menuSections).optional(),
});
const itemInput = z.object({
  name: field.line(),
  description: field.text(limits.description).optional(),
  priceCents: field.priceCents,
  photo: field.photoUrl.nullish(),
  soldOut: z.boolean().optional(),
  order: field.count(0, limits.menuItems).optional(),
});

export const menuEndpoints = defineEndpoints({
  getMenu: {
    method: 'GET',
    path: '/venues/:id/menu',
    access: 'anyone',
    summary: "Read a venue's whole menu",
    output: field.pageOf(menuSection),
  },
  createMenuSection: {
    method: 'POST',
    path: '/venues/:id/menu-sections',
    access: 'owner',
    creates: true,
    summary: 'Add a section to the menu',
    input: sectionInput,
    output: sectionHead,
    errors: ['LIMIT_REACHED'],
  },
  updateMenuSection: {
    method: 'PATCH',
    path: '/menu-sections/:id',
    access: 'owner',
    summary: 'Rename or move a section',
    input: sectionInput.partial(),
    output: sectionHead,
  },
  deleteMenuSection: {
    method: 'DELETE',
    path: '/menu-sections/:id',
    access: 'owner',
    summary: 'Delete a section with its items',
  },
  createMenuItem: {
    method: 'POST',
    path: '/menu-sections/:id/items',
    access: 'owner',
    creates: true,
    summary: 'Add an item to a section',
    input: itemInput,
    output: menuItem,
    errors: ['LIMIT_REACHED'],
  },
  updateMenuItem: {
    method: 'PATCH',
    path: '/menu-items/:id',
    access: 'owner',
    summary: 'Edit or move an item, or mark it sold out',
    input: itemInput.extend({ sectionId: field.id }).partial(),
    output: menuItem,
  },
  deleteMenuItem: {
    method: 'DELETE',
    path: '/menu-items/:id',
    access: 'owner',
    summary: 'Delete an item',
  },
});

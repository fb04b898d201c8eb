import { foldText, type MenuItem, type MenuSection } from '@partiu/contract';

/** What the up and down arrows move, when they are shown. */
export type Sorting = 'sections' | 'items';

export type MenuLine = { id: string; section: MenuSection } & (
  { kind: 'section' | 'addItem' } | { kind: 'item'; item: MenuItem }
);

/** The menu as one flat list. A search keeps only the items that match, under their sections. */
export function menuLines(sections: MenuSection[], search: string, sorting?: Sorting): MenuLine[] {
  const wanted = sorting ? '' : foldText(search);
  return sections.flatMap((section) => {
    const items = section.items.filter(({ name }) => !wanted || foldText(name).includes(wanted));
    if (wanted && items.length === 0) return [];

    const lines: MenuLine[] = [{ kind: 'section', id: section.id, section }];
    if (sorting !== 'sections')
      for (const item of items) lines.push({ kind: 'item', id: item.id, section, item });
    if (!sorting && !wanted) lines.push({ kind: 'addItem', id: `add ${section.id}`, section });
    return lines;
  });
}

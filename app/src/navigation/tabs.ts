/** Each set's tabs in order, with their icons. One set is always at the bottom of the stack. */
export const tabSets = {
  GuestTabs: [
    { name: 'Discover', icon: 'compass' },
    { name: 'Events', icon: 'musical-notes' },
    { name: 'CheckIn', icon: 'scan' },
    { name: 'Reservations', icon: 'ticket' },
    { name: 'Rewards', icon: 'gift' },
  ],
  VenueTabs: [
    { name: 'Tonight', icon: 'moon' },
    { name: 'Requests', icon: 'file-tray' },
    { name: 'VenueQr', icon: 'qr-code' },
    { name: 'DayBook', icon: 'book' },
    { name: 'MyVenue', icon: 'storefront' },
  ],
} as const;

export type TabSet = keyof typeof tabSets;
export type TabName = (typeof tabSets)[TabSet][number]['name'];

export const tabSetNames = Object.keys(tabSets) as TabSet[];

export const tabSetOf = (screen: string) =>
  tabSetNames.find((set) => tabSets[set].some(({ name }) => name === screen));

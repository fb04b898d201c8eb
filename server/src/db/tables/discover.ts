export interface DiscoverTables {
  favourites: { userId: string; venueId: string; createdAt: Date };
}

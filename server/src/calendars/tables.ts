export interface CalendarTables {
  /** Bands that wait to be put on a line-up. `ownerId` is the show's. */
  lineupRequests: { showId: string; bandId: string; ownerId: string };
}

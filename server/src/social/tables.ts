interface ShowMarkRow {
  showId: string;
  userId: string;
  /** A copy of the show's start, so that an index holds each profile tab in order. */
  startsAt: number;
  createdAt: number;
}

export interface SocialTables {
  rsvps: ShowMarkRow;
  saves: ShowMarkRow;
  /** A follower gets the notices that come after `afterChangeId`. */
  follows: { followerId: string; followeeId: string; afterChangeId: number; createdAt: number };
}

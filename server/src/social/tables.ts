interface ShowMarkRow {
  showId: string;
  userId: string;
  createdAt: number;
}

export interface SocialTables {
  rsvps: ShowMarkRow;
  saves: ShowMarkRow;
  follows: { followerId: string; followeeId: string; createdAt: number };
}

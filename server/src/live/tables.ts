export interface LiveTables {
  /** `change` is a Change as JSON. Ids are given under the write lock, so they are in commit order, with no gaps. */
  changes: { id: number; change: string; createdAt: number };
}

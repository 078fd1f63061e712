export interface PageRequest {
  cursor: string | null;
  signal: AbortSignal;
}

/** The options of an infinite query over any list that answers with a `nextCursor`. */
export const pagedBy = <Page extends { nextCursor: string | null }>(
  fetchPage: (request: PageRequest) => Promise<Page>,
) => ({
  initialPageParam: null as PageRequest['cursor'],
  queryFn: ({ pageParam, signal }: { pageParam: PageRequest['cursor']; signal: AbortSignal }) =>
    fetchPage({ cursor: pageParam, signal }),
  getNextPageParam: (page: Page) => page.nextCursor,
});

const DISK_FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT|EFBIG|53100)$/;
// SQLite's own faults, a socket's, and PostgreSQL's classes for connections, resources and shutdown.
const UNREACHABLE =
  /^(SQLITE_(IOERR|BUSY|CANTOPEN)|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|08|53|57P)/;
// The pg driver's own errors have no code.
const CONNECTION_LOST = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** What to tell the user when a fault lies with the disk or the database, and will pass. */
export function describeOutage({
  code = '',
  message,
}: {
  code?: string;
  message: string;
}): string | undefined {
  if (DISK_FULL.test(code)) return 'The server’s disk is full, so nothing was saved. Try again later';
  if (UNREACHABLE.test(code) || CONNECTION_LOST.test(message)) {
    return 'The server cannot reach its database. Try again in a moment';
  }
  return undefined;
}

import type { ImportStatus } from '@contract/imports';
import type { Flag } from '../db/tables';

export interface ImportRecord {
  id: string;
  ownerId: string;
  /** The file's name or the linked calendar's host. Pasted rows have none. */
  name: string | null;
  linkId: string | null;
  /** Null once applied. */
  readingId: string | null;
  status: ImportStatus;
  amendments: string;
  outcome: string | null;
  createdAt: number;
}

export interface LinkRecord {
  id: string;
  ownerId: string;
  url: string;
  etag: string | null;
  lastModified: string | null;
  readingId: string;
  startTime: string | null;
  publishesNew: Flag;
  waiting: string;
  failure: string | null;
  checkedAt: number;
  /** The next check. Null until the owner has applied a preview. */
  dueAt: number | null;
}

export interface ImportTables {
  imports: ImportRecord;
  importReadings: { id: string; ownerId: string; outline: string };
  /** A reading's entries as JSON, and a sheet's bytes as base64, in pieces that are quick to write. */
  importParts: { readingId: string; kind: 'entries' | 'file'; position: number; content: string };
  importTracks: {
    id: string;
    ownerId: string;
    showId: string | null;
    madeBy: string | null;
    keepUntil: number;
    memory: string;
  };
  importMappings: { ownerId: string; mapping: string };
  importImages: {
    showId: string;
    ownerId: string;
    url: string;
    /** The flyer that the last fetch gave the show. */
    flyerUrl: string | null;
    attempts: number;
    /** Its place among one import's images, so that a large import holds up no small one. */
    turn: number;
    /** Null once fetched or given up. */
    dueAt: number | null;
  };
  calendarLinks: LinkRecord;
}

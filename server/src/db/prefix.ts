/** Texts that start with a prefix sort from the prefix itself up to this, a range that an index can serve. */
export const endOfPrefix = (prefix: string): string => `${prefix}\u{10ffff}`;

/**
 * What a published calendar says of a show beyond the standard properties, so that importing it loses nothing.
 * The last two are spelled as WordPress calendars spell them.
 */
export const OWN_PROPERTIES = {
  /** On every event that this server writes. */
  venue: 'X-LOCAL-GIGS-VENUE',
  act: 'X-LOCAL-GIGS-ACT',
  doors: 'X-LOCAL-GIGS-DOORS',
  ageLimit: 'X-LOCAL-GIGS-AGE-LIMIT',
  soldOut: 'X-LOCAL-GIGS-SOLD-OUT',
  price: 'X-COST',
  tickets: 'X-TICKETS-URL',
} as const;

/** What a published event's title begins with in these states. */
export const OWN_PREFIXES = { cancelled: 'Cancelled: ', soldOut: 'Sold out: ' };

/**
 * What a published calendar says of a show beyond the standard properties, so that importing it loses nothing.
 * The last two are spelled as WordPress calendars spell them.
 */
export const OWN_PROPERTIES = {
  description: 'X-LOCAL-GIGS-DESCRIPTION',
  act: 'X-LOCAL-GIGS-ACT',
  doors: 'X-LOCAL-GIGS-DOORS',
  ageLimit: 'X-LOCAL-GIGS-AGE-LIMIT',
  soldOut: 'X-LOCAL-GIGS-SOLD-OUT',
  price: 'X-COST',
  tickets: 'X-TICKETS-URL',
} as const;

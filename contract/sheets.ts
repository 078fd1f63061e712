import * as z from 'zod';

/** What a column of a gig sheet can hold. */
export const sheetFieldSchema = z.enum([
  'date',
  'time',
  'doors',
  'endTime',
  'endDate',
  'weekday',
  'day',
  'month',
  'year',
  'zone',
  'title',
  'lineup',
  'support',
  'venue',
  'location',
  'address',
  'town',
  'region',
  'country',
  'lat',
  'lng',
  'mapLink',
  'price',
  'ages',
  'genres',
  'ticketUrl',
  'imageUrl',
  'description',
  'status',
  'private',
  'announce',
  'doNotAnnounce',
  'id',
  'ignore',
]);
export type SheetField = z.infer<typeof sheetFieldSchema>;

export const SHEET_FIELD_LABELS: Record<SheetField, string> = {
  date: 'Date',
  time: 'Start time',
  doors: 'Doors',
  endTime: 'End time',
  endDate: 'End date',
  weekday: 'Day of the week',
  day: 'Day of the month',
  month: 'Month',
  year: 'Year',
  zone: 'Time zone',
  title: 'Title',
  lineup: 'Line-up',
  support: 'Support acts',
  venue: 'Venue',
  location: 'Venue and address together',
  address: 'Address',
  town: 'Town',
  region: 'State or region',
  country: 'Country',
  lat: 'Latitude',
  lng: 'Longitude',
  mapLink: 'Map link',
  price: 'Price',
  ages: 'Age limit',
  genres: 'Genres',
  ticketUrl: 'Ticket link',
  imageUrl: 'Flyer link',
  description: 'Description',
  status: 'Status',
  private: 'Private event',
  announce: 'Announce (yes, no or a date)',
  doNotAnnounce: 'Do not announce',
  id: 'Event ID',
  ignore: 'Not used',
};

/** By column name. Names that a sheet lacks are passed over, so one remembered mapping serves every sheet. */
export const columnMappingSchema = z.record(z.string().max(200), sheetFieldSchema);
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const sheetColumnSchema = z.object({
  name: z.string(),
  field: sheetFieldSchema,
  samples: z.array(z.string()),
});
export type SheetColumn = z.infer<typeof sheetColumnSchema>;

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** A cell that reads both ways, with each reading as `2027-03-04`. */
export const dateQuestionSchema = z.object({
  example: z.string(),
  dayFirst: z.string(),
  monthFirst: z.string(),
});
export type DateQuestion = z.infer<typeof dateQuestionSchema>;

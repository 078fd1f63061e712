export interface SeriesTables {}

import type { GeometryCollection, Topology } from 'topojson-specification';

export const coasts: Topology<{ land: GeometryCollection }>;
export const inland: Topology<Record<'lakes' | 'rivers' | 'countries' | 'subunits', GeometryCollection>>;

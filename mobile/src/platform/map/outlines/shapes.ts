import type { Coordinates } from '@contract/geo';
import type { Geometry, Position } from 'geojson';
import { type Bounds, bounds, CRS, type Point } from 'leaflet';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { coasts, inland } from './atlas';

/** A line in pixels at zoom 0, where the world is one tile. */
export interface Shape {
  xs: Float64Array;
  ys: Float64Array;
  extent: Bounds;
}

export const worldPoint = (point: Coordinates): Point => CRS.EPSG3857.latLngToPoint(point, 0);

function shapeOf(line: Position[]): Shape {
  let lastLng = line[0]?.[0] ?? 0;
  const points = line.map(([lng = 0, lat = 0]) => {
    // A line that crosses the date line carries on past it, rather than back across the world.
    lastLng = lng + 360 * Math.round((lastLng - lng) / 360);
    return worldPoint({ lat, lng: lastLng });
  });
  return {
    xs: new Float64Array(points.map(({ x }) => x)),
    ys: new Float64Array(points.map(({ y }) => y)),
    extent: bounds(points),
  };
}

function linesOf(geometry: Geometry): Position[][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  if (geometry.type === 'Polygon' || geometry.type === 'MultiLineString') return geometry.coordinates;
  return geometry.type === 'LineString' ? [geometry.coordinates] : [];
}

const shapesOf = (atlas: Topology, layer: GeometryCollection) =>
  feature(atlas, layer).features.flatMap(({ geometry }) => linesOf(geometry).map(shapeOf));

const bordersOf = (layer: GeometryCollection) => linesOf(mesh(inland, layer, (a, b) => a !== b)).map(shapeOf);

export const SHAPES = {
  land: shapesOf(coasts, coasts.objects.land),
  lakes: shapesOf(inland, inland.objects.lakes),
  rivers: shapesOf(inland, inland.objects.rivers),
  borders: [...bordersOf(inland.objects.countries), ...bordersOf(inland.objects.subunits)],
};

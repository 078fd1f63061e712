import type { Palette } from '@contract/palette';
import { builtUpRadiusKm, type MapTown } from '@contract/places';
import { bounds, type Coords } from 'leaflet';
import { kmAtZoom, TILE_SIZE } from '../surface';
import { type Shape, SHAPES, worldPoint } from './shapes';

const MARGIN = 8;
const GRID_STEP = 32;
// Closer than this, a river or a border that is only right to a mile or two would mislead.
const ROUGH_LINES_ZOOM = 11;

const sideOf = (position: number) => (position < -MARGIN ? 1 : position > TILE_SIZE + MARGIN ? 2 : 0);

/** The shape's points on this tile, less those too close together to see and long runs that pass outside it. */
function visiblePoints({ xs, ys }: Shape, scale: number, left: number, top: number) {
  const points: [x: number, y: number][] = [];
  let [lastX, lastY, lastSide, runLength] = [Infinity, Infinity, 0, 0];
  xs.forEach((worldX, index) => {
    const x = worldX * scale - left;
    const y = (ys[index] ?? 0) * scale - top;
    if (Math.abs(x - lastX) + Math.abs(y - lastY) < 1.5 && index < xs.length - 1) return;
    const side = sideOf(x) * 3 + sideOf(y);
    runLength = side !== 0 && side === lastSide ? runLength + 1 : 0;
    // Two points stay at each end of a run, so that curves meet from tile to tile.
    if (runLength >= 4) points.splice(-2, 1);
    points.push([x, y]);
    lastX = x;
    lastY = y;
    lastSide = side;
  });
  return points;
}

function pathOf(shapes: Shape[], tile: Coords): Path2D {
  const path = new Path2D();
  const scale = 2 ** tile.z;
  const top = tile.y * TILE_SIZE;
  for (const left of [-scale, 0, scale].map((worldsAway) => (tile.x + worldsAway) * TILE_SIZE)) {
    const seen = bounds([left / scale, top / scale], [(left + TILE_SIZE) / scale, (top + TILE_SIZE) / scale]);
    for (const shape of shapes.filter(({ extent }) => extent.intersects(seen))) {
      visiblePoints(shape, scale, left, top).forEach(([x, y], index, points) => {
        const [nextX, nextY] = points[index + 1] ?? [x, y];
        if (index === 0) path.moveTo(x, y);
        path.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
      });
    }
  }
  return path;
}

/** Towns glow as they would from the air at night. */
function paintTowns(pen: CanvasRenderingContext2D, tile: Coords, towns: MapTown[], colour: string) {
  for (const town of towns) {
    const { x, y } = worldPoint(town)
      .multiplyBy(2 ** tile.z)
      .subtract(tile.multiplyBy(TILE_SIZE));
    const radius = (1.5 * builtUpRadiusKm(town.population)) / kmAtZoom(tile.z, town.lat, 2);
    if (Math.min(x, y) < -radius || Math.max(x, y) > TILE_SIZE + radius) continue;
    const glow = pen.createRadialGradient(x, y, 0, x, y, radius);
    glow.addColorStop(0, colour);
    glow.addColorStop(1, `${colour}00`);
    pen.fillStyle = glow;
    pen.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  }
}

/** Paints the land. Where the tile stays clear, its background of water shows. */
export function paintTile(canvas: HTMLCanvasElement, tile: Coords, palette: Palette, towns: MapTown[]): void {
  canvas.width = canvas.height = Math.round(TILE_SIZE * devicePixelRatio);
  canvas.style.background = palette.mapWater;
  const pen = canvas.getContext('2d');
  if (!pen) return;
  pen.scale(canvas.width / TILE_SIZE, canvas.width / TILE_SIZE);
  const stroke = (path: Path2D, strokeStyle: string, lineWidth: number, globalAlpha: number) =>
    Object.assign(pen, { strokeStyle, lineWidth, globalAlpha }).stroke(path);

  const land = pathOf(SHAPES.land, tile);
  const lakes = pathOf(SHAPES.lakes, tile);
  pen.fillStyle = palette.mapLand;
  pen.fill(land, 'evenodd');
  pen.globalCompositeOperation = 'destination-out';
  pen.fill(lakes, 'evenodd');

  pen.globalCompositeOperation = 'source-atop';
  pen.globalAlpha = 0.8;
  paintTowns(pen, tile, towns, palette.mapRoad);
  // Where many towns overlap, this wash keeps their names readable.
  Object.assign(pen, { fillStyle: palette.mapLand, globalAlpha: 0.55 }).fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  const grid = new Path2D();
  for (let step = 0.5; step < TILE_SIZE; step += GRID_STEP)
    grid.addPath(new Path2D(`M${step} 0V${TILE_SIZE}M0 ${step}H${TILE_SIZE}`));
  stroke(grid, palette.outline, 1, 0.1);
  if (tile.z <= ROUGH_LINES_ZOOM) {
    stroke(pathOf(SHAPES.rivers, tile), palette.info, Math.max(1, tile.z - 6), 0.2);
    stroke(pathOf(SHAPES.borders, tile), palette.outline, 1, 0.6);
  }
  for (const shore of [land, lakes]) stroke(shore, palette.info, 2.5, 0.35);
}

import type { Palette } from '@contract/palette';
import type { MapTown } from '@contract/places';
import { type Coords, GridLayer, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState } from 'react';
import { paintTile } from './paintTile';

class Backdrop extends GridLayer {
  private readonly tiles = new WeakMap<HTMLCanvasElement, Coords>();
  private paint?: (canvas: HTMLCanvasElement, tile: Coords) => void;

  protected override createTile(tile: Coords) {
    const canvas = document.createElement('canvas');
    this.tiles.set(canvas, tile);
    this.paint?.(canvas, tile);
    return canvas;
  }

  /** Paints over the tiles that are there, where Leaflet's own `redraw` would blank them first. */
  show(palette: Palette, towns: MapTown[]) {
    this.paint = (canvas, tile) => paintTile(canvas, tile, palette, towns);
    for (const canvas of this.getContainer()?.querySelectorAll('canvas') ?? []) {
      const tile = this.tiles.get(canvas);
      if (tile) this.paint(canvas, tile);
    }
  }
}

export function useBackdrop(map: LeafletMap, palette: Palette, towns: MapTown[] | undefined): void {
  const [backdrop] = useState(
    () => new Backdrop({ updateWhenIdle: false, updateWhenZooming: false, keepBuffer: 1 }),
  );
  useEffect(() => backdrop.show(palette, towns ?? []), [backdrop, palette, towns]);
  useEffect(() => {
    backdrop.addTo(map);
    return () => void backdrop.remove();
  }, [backdrop, map]);
}

import { fromGeojsonVt } from '@maplibre/vt-pbf';

const EXTENT = 4096;
const BLOCK_SIZE = 256;

function createLine(from, to, tags) {
  return { type: 2, geometry: [[from, to]], tags };
}

function createSquare(x, y, size, tags = {}) {
  const ring = [
    [x, y],
    [x + size, y],
    [x + size, y + size],
    [x, y + size],
    [x, y],
  ];
  return { type: 3, geometry: [ring], tags };
}

/** A vector tile in the OpenMapTiles schema: a street grid in which every fifth block is a pond. */
export function buildStreetTile() {
  const layers = { transportation: [], water: [], landcover: [], building: [] };
  for (let x = 0; x <= EXTENT; x += BLOCK_SIZE) {
    const column = x / BLOCK_SIZE;
    const roadClass = ['primary', 'minor', 'secondary', 'minor'][column % 4];
    layers.transportation.push(
      createLine([x, 0], [x, EXTENT], { class: roadClass, name: `Avenue ${column + 1}` }),
      createLine([0, x], [EXTENT, x], { class: 'minor', name: `Street ${column + 1}` }),
    );
    for (let y = 0; y < EXTENT; y += BLOCK_SIZE) {
      const blockType = (column + (2 * y) / BLOCK_SIZE) % 5;
      if (blockType === 0) layers.water.push(createSquare(x + 24, y + 24, 208));
      else if (blockType === 1)
        layers.landcover.push(createSquare(x + 24, y + 24, 208, { class: 'grass' }));
      else
        layers.building.push(createSquare(x + 32, y + 32, 80), createSquare(x + 140, y + 120, 64));
    }
  }
  const entries = Object.entries({ ...layers, transportation_name: layers.transportation });
  const tile = Object.fromEntries(entries.map(([name, features]) => [name, { features }]));
  return Buffer.from(fromGeojsonVt(tile, { version: 2, extent: EXTENT }));
}

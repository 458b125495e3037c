const formatEntity = (type, layer, pairs) => [0, type, 8, layer, ...pairs];

/**
 * In millimetres: grid lines A to C and 1 to 2 at 6 m, a pile on each intersection with its number
 * from P1, and a wall 0.9 m outside the grid.
 */
export function buildPileDrawing() {
  const [eastings, northings] = [
    [0, 6000, 12000],
    [0, 6000],
  ];
  const formatText = (layer, e, n, text) =>
    formatEntity('TEXT', layer, [10, e, 20, n, 40, 500, 1, text]);
  const entities = [
    eastings.map((e, index) => [
      formatEntity('LINE', 'GRID', [10, e, 20, -2000, 11, e, 21, 8000]),
      formatText('GRID-TEXT', e, 8500, 'ABC'[index]),
    ]),
    northings.map((n, row) => [
      formatEntity('LINE', 'GRID', [10, -2000, 20, n, 11, 14000, 21, n]),
      formatText('GRID-TEXT', -3000, n, row + 1),
      eastings.map((e, column) => [
        formatEntity('CIRCLE', 'PILES', [10, e, 20, n, 40, 300]),
        formatText('PILE-TEXT', e + 400, n + 400, `P${3 * row + column + 1}`),
      ]),
    ]),
    formatEntity('LWPOLYLINE', 'WALL', [90, 4, 70, 1]),
    [10, -900, 20, -900, 10, 12900, 20, -900, 10, 12900, 20, 6900, 10, -900, 20, 6900],
  ];
  const header = [0, 'SECTION', 2, 'HEADER', 9, '$INSUNITS', 70, 4, 0, 'ENDSEC'];
  return [header, 0, 'SECTION', 2, 'ENTITIES', entities, 0, 'ENDSEC', 0, 'EOF', '']
    .flat(Infinity)
    .join('\n');
}

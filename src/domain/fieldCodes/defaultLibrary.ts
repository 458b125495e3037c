import { type CodeLibrary, type FieldCode, type SurfaceRole } from '@/model/codeLibrary';
import { type LayerColor, type LineType, type PointSymbol } from '@/model/layer';

type LayerRow = [layer: string, color: LayerColor, lineType: LineType, codes: CodeRow[]];

/** `spellings` is the code, then its aliases. */
type CodeRow = [
  spellings: string,
  description: string,
  shape: 'line' | PointSymbol,
  surfaceRole: SurfaceRole,
  overrides?: Partial<FieldCode>,
];

function createAttribute(name: string, ...choices: string[]): Pick<FieldCode, 'attributes'> {
  return { attributes: [{ name, choices }] };
}

// No spelling is also a command, which it would override. So C1 to C9 are centrelines and C is not.
// prettier-ignore
const LAYER_ROWS: LayerRow[] = [
  ['LEVELS', 'grey', 'solid', [
    ['GR GROUND GND GS NG SPOT', 'Ground level', 'plus', 'ground'],
    ['RD ROAD', 'Road level', 'plus', 'ground'],
    ['TOP', 'Level on a stockpile or mound', 'plus', 'ground'],
    ['FFL', 'Floor level', 'cross', 'excluded'],
  ]],
  ['ROAD-EDGE', 'black', 'solid', [['EP EOP', 'Edge of pavement', 'line', 'breakline']]],
  ['KERB', 'black', 'solid', [
    ['KERB CURB KB TC TBC', 'Top of kerb', 'line', 'breakline'],
    ['GUT FL', 'Channel or gutter', 'line', 'breakline'],
  ]],
  ['ROAD-CENTRE', 'red', 'dashDot', [['CL C1 C2 C3 C4 C5 C6 C7 C8 C9', 'Centreline', 'line', 'breakline']]],
  ['ROAD-SHOULDER', 'grey', 'dashed', [['SH SHLD SNP VERGE', 'Shoulder or verge', 'line', 'breakline']]],
  ['PAVING', 'grey', 'solid', [
    ['PATH SW', 'Footpath or sidewalk', 'line', 'breakline'],
    ['DRIVE DW ENT', 'Driveway or entrance', 'line', 'breakline'],
    ['CONC CON', 'Edge of concrete', 'line', 'breakline'],
    ['TRACK', 'Track', 'line', 'breakline'],
  ]],
  ['BUILDING', 'magenta', 'solid', [
    ['BLD BLDG BUILDING', 'Building', 'line', 'ground'],
    ['TANK', 'Tank', 'line', 'excluded'],
    ['PILE COL', 'Pile or column', 'circle', 'excluded'],
  ]],
  ['WALL', 'red', 'solid', [
    ['WALL', 'Wall, at its foot', 'line', 'breakline'],
    ['TW', 'Top of wall', 'line', 'excluded'],
  ]],
  ['FENCE', 'orange', 'dashDot', [
    ['FENCE FNC FW', 'Fence', 'line', 'ground', createAttribute('Material', 'Wire', 'Timber', 'Chain link', 'Steel')],
    ['GATE', 'Gate', 'line', 'ground'],
    ['POST', 'Post or bollard', 'dot', 'ground'],
  ]],
  ['BANK-TOP', 'brown', 'solid', [['TB TOB', 'Top of bank', 'line', 'breakline']]],
  ['BANK-TOE', 'brown', 'dashed', [['TOE BB BOB', 'Bottom of bank', 'line', 'breakline']]],
  ['BREAKLINE', 'brown', 'dotted', [['BL BRK', 'Change of slope', 'line', 'breakline']]],
  ['WATER', 'blue', 'dashDot', [
    ['DITCH', 'Bed of ditch or stream', 'line', 'breakline'],
    ['EW', 'Edge of water', 'line', 'breakline'],
  ]],
  ['TREES', 'green', 'solid', [
    ['TREE TR TDC', 'Tree', 'star', 'excluded', { kind: 'tree', ...createAttribute('Species') }],
    ['BUSH', 'Bush', 'star', 'excluded'],
  ]],
  ['HEDGE', 'green', 'dashed', [['HEDGE VEG', 'Hedge or edge of trees', 'line', 'ground']]],
  ['DRAINAGE', 'cyan', 'dashed', [
    ['MH MANHOLE', 'Manhole', 'crossedCircle', 'ground', { kind: 'manhole', ...createAttribute('Service', 'Foul', 'Storm', 'Other') }],
    ['GULLY CB', 'Gully or catch basin', 'crossedSquare', 'ground'],
    ['PIPE CMP RCP', 'Pipe or culvert', 'line', 'excluded', createAttribute('Diameter')],
    ['INV', 'Invert level', 'cross', 'excluded'],
  ]],
  ['SERVICES', 'blue', 'dotted', [
    ['PP POLE', 'Power or telephone pole', 'circle', 'excluded'],
    ['GUY', 'Guy anchor', 'cross', 'excluded'],
    ['LP', 'Lamp post', 'star', 'excluded'],
    ['FH HYD', 'Fire hydrant', 'diamond', 'excluded'],
    ['VALVE WV GV', 'Valve', 'cross', 'excluded'],
    ['BOX TPED', 'Cabinet or pedestal', 'square', 'excluded'],
    ['OHL', 'Overhead line', 'line', 'excluded'],
  ]],
  ['SIGNS', 'orange', 'solid', [['SIGN SI', 'Sign', 'diamond', 'excluded']]],
  ['BOUNDARY', 'magenta', 'dashDot', [
    ['BDY', 'Boundary', 'line', 'excluded'],
    ['IP IR MON', 'Boundary mark', 'square', 'excluded'],
  ]],
  ['CONTROL', 'red', 'solid', [
    ['CP CONTROL STN', 'Control point', 'triangle', 'excluded'],
    ['BM TBM', 'Benchmark', 'crossedSquare', 'excluded'],
    ['PEG STAKED', 'Peg', 'dot', 'ground'],
  ]],
];

export const DEFAULT_CODE_LIBRARY: CodeLibrary = {
  id: 'library',
  codes: LAYER_ROWS.flatMap(([layer, color, lineType, rows]) =>
    rows.map(([spellings, description, shape, surfaceRole, overrides]): FieldCode => {
      const [code, ...aliases] = spellings.split(' ');
      const [kind, symbol] =
        shape === 'line' ? (['line', 'dot'] as const) : (['point', shape] as const);
      const style = { layer, color, lineType, symbol };
      return {
        code,
        aliases,
        description,
        kind,
        ...style,
        surfaceRole,
        attributes: [],
        ...overrides,
      };
    }),
  ),
  commands: {
    begin: ['B', 'BEG', 'ST', '+7'],
    end: ['END', 'E', '-7'],
    close: ['CLS', 'CLO', 'CLOSE'],
    continue: ['C'],
    beginCurve: ['BC', 'PC'],
    endCurve: ['EC', 'PT'],
    onCurve: ['OC'],
    circle: ['CIR'],
    rectangle: ['RECT'],
    rightTurn: ['RT'],
    parallel: ['H', 'OH'],
    raise: ['V', 'OV'],
    join: ['JPN', 'CPN'],
    recall: ['RPN'],
    size: ['SZ'],
  },
};

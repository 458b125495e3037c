import { formatLabel, getLabelId, type Message, msg } from '@/core/message';
import { type CodeLibrary, type FieldCode, type SurfaceRole } from '@/model/codeLibrary';
import { type LayerColor, type LineType, type PointSymbol } from '@/model/layer';

type LayerRow = [layer: string, color: LayerColor, lineType: LineType, codes: CodeRow[]];

/** `spellings` is the code, then its aliases. */
type CodeRow = [
  spellings: string,
  description: Message,
  shape: 'line' | PointSymbol,
  surfaceRole: SurfaceRole,
  overrides?: Partial<FieldCode>,
];

/** The name of each attribute, then its choices. */
const ATTRIBUTES = {
  material: [msg('Material'), msg('Wire'), msg('Timber'), msg('Chain link'), msg('Steel')],
  species: [msg('Species')],
  service: [msg('Service'), msg('Foul'), msg('Storm'), msg('Other')],
  diameter: [msg('Diameter')],
};

function createAttribute(messages: Message[]): Pick<FieldCode, 'attributes'> {
  const [name, ...choices] = messages.map(getLabelId);
  return { attributes: [{ name, choices }] };
}

// No spelling is also a command, which it would override. So C1 to C9 are centrelines and C is not.
// prettier-ignore
const LAYER_ROWS: LayerRow[] = [
  ['LEVELS', 'grey', 'solid', [
    ['GR GROUND GND GS NG SPOT', msg('Ground level'), 'plus', 'ground'],
    ['RD ROAD', msg('Road level'), 'plus', 'ground'],
    ['TOP', msg('Level on a stockpile or mound'), 'plus', 'ground'],
    ['FFL', msg('Floor level'), 'cross', 'excluded'],
  ]],
  ['ROAD-EDGE', 'black', 'solid', [['EP EOP', msg('Edge of pavement'), 'line', 'breakline']]],
  ['KERB', 'black', 'solid', [
    ['KERB CURB KB TC TBC', msg('Top of kerb'), 'line', 'breakline'],
    ['GUT FL', msg('Channel or gutter'), 'line', 'breakline'],
  ]],
  ['ROAD-CENTRE', 'red', 'dashDot', [['CL C1 C2 C3 C4 C5 C6 C7 C8 C9', msg('Centreline'), 'line', 'breakline']]],
  ['ROAD-SHOULDER', 'grey', 'dashed', [['SH SHLD SNP VERGE', msg('Shoulder or verge'), 'line', 'breakline']]],
  ['PAVING', 'grey', 'solid', [
    ['PATH SW', msg('Footpath or sidewalk'), 'line', 'breakline'],
    ['DRIVE DW ENT', msg('Driveway or entrance'), 'line', 'breakline'],
    ['CONC CON', msg('Edge of concrete'), 'line', 'breakline'],
    ['TRACK', msg('Track'), 'line', 'breakline'],
  ]],
  ['BUILDING', 'magenta', 'solid', [
    ['BLD BLDG BUILDING', msg('Building'), 'line', 'ground'],
    ['TANK', msg('Tank'), 'line', 'excluded'],
    ['PILE COL', msg('Pile or column'), 'circle', 'excluded'],
  ]],
  ['WALL', 'red', 'solid', [
    ['WALL', msg('Wall, at its foot'), 'line', 'breakline'],
    ['TW', msg('Top of wall'), 'line', 'excluded'],
  ]],
  ['FENCE', 'orange', 'dashDot', [
    ['FENCE FNC FW', msg('Fence'), 'line', 'ground', createAttribute(ATTRIBUTES.material)],
    ['GATE', msg('Gate'), 'line', 'ground'],
    ['POST', msg('Post or bollard'), 'dot', 'ground'],
  ]],
  ['BANK-TOP', 'brown', 'solid', [['TB TOB', msg('Top of bank'), 'line', 'breakline']]],
  ['BANK-TOE', 'brown', 'dashed', [['TOE BB BOB', msg('Bottom of bank'), 'line', 'breakline']]],
  ['BREAKLINE', 'brown', 'dotted', [['BL BRK', msg('Change of slope'), 'line', 'breakline']]],
  ['WATER', 'blue', 'dashDot', [
    ['DITCH', msg('Bed of ditch or stream'), 'line', 'breakline'],
    ['EW', msg('Edge of water'), 'line', 'breakline'],
  ]],
  ['TREES', 'green', 'solid', [
    ['TREE TR TDC', msg('Tree'), 'star', 'excluded', { kind: 'tree', ...createAttribute(ATTRIBUTES.species) }],
    ['BUSH', msg('Bush'), 'star', 'excluded'],
  ]],
  ['HEDGE', 'green', 'dashed', [['HEDGE VEG', msg('Hedge or edge of trees'), 'line', 'ground']]],
  ['DRAINAGE', 'cyan', 'dashed', [
    ['MH MANHOLE', msg('Manhole'), 'crossedCircle', 'ground', { kind: 'manhole', ...createAttribute(ATTRIBUTES.service) }],
    ['GULLY CB', msg('Gully or catch basin'), 'crossedSquare', 'ground'],
    ['PIPE CMP RCP', msg('Pipe or culvert'), 'line', 'excluded', createAttribute(ATTRIBUTES.diameter)],
    ['INV', msg('Invert level'), 'cross', 'excluded'],
  ]],
  ['SERVICES', 'blue', 'dotted', [
    ['PP POLE', msg('Power or telephone pole'), 'circle', 'excluded'],
    ['GUY', msg('Guy anchor'), 'cross', 'excluded'],
    ['LP', msg('Lamp post'), 'star', 'excluded'],
    ['FH HYD', msg('Fire hydrant'), 'diamond', 'excluded'],
    ['VALVE WV GV', msg('Valve'), 'cross', 'excluded'],
    ['BOX TPED', msg('Cabinet or pedestal'), 'square', 'excluded'],
    ['OHL', msg('Overhead line'), 'line', 'excluded'],
  ]],
  ['SIGNS', 'orange', 'solid', [['SIGN SI', msg('Sign'), 'diamond', 'excluded']]],
  ['BOUNDARY', 'magenta', 'dashDot', [
    ['BDY', msg('Boundary'), 'line', 'excluded'],
    ['IP IR MON', msg('Boundary mark'), 'square', 'excluded'],
  ]],
  ['CONTROL', 'red', 'solid', [
    ['CP CONTROL STN', msg('Control point'), 'triangle', 'excluded'],
    ['BM TBM', msg('Benchmark'), 'crossedSquare', 'excluded'],
    ['PEG STAKED', msg('Peg'), 'dot', 'ground'],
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
        description: description.id,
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

const MESSAGES_BY_ID = new Map(
  [
    ...LAYER_ROWS.flatMap(([, , , rows]) => rows.map(([, description]) => description)),
    ...Object.values(ATTRIBUTES).flat(),
  ].map((message) => [message.id, message]),
);

/**
 * Translates a description, attribute name or choice of the default library, and returns other
 * `text` unchanged. A library stores them in English, so that it is equal for crews of any language.
 */
export function translateLibraryText(text: string): string {
  return formatLabel(MESSAGES_BY_ID.get(text) ?? text);
}

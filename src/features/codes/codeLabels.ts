import { type Message, msg } from '@/core/message';
import { type CommandType, type FeatureKind, type SurfaceRole } from '@/model/codeLibrary';
import { type LayerColor, type LineType, type PointSymbol } from '@/model/layer';

export const SURFACE_ROLE_LABELS: Record<SurfaceRole, Message> = {
  ground: msg('Ground'),
  breakline: msg('Breakline'),
  excluded: msg('Excluded'),
};

export const FEATURE_KIND_LABELS: Record<FeatureKind, Message> = {
  point: msg('Point'),
  line: msg('Line'),
  tree: msg('Tree'),
  manhole: msg('Manhole'),
};

export const COLOR_LABELS: Record<LayerColor, Message> = {
  black: msg('Black'),
  grey: msg('Grey'),
  red: msg('Red'),
  orange: msg('Orange'),
  brown: msg('Brown'),
  green: msg('Green'),
  cyan: msg('Cyan'),
  blue: msg('Blue'),
  magenta: msg('Magenta'),
};

export const LINE_TYPE_LABELS: Record<LineType, Message> = {
  solid: msg('Solid'),
  dashed: msg('Dashed'),
  dotted: msg('Dotted'),
  dashDot: msg('Dash and dot'),
};

export const SYMBOL_LABELS: Record<PointSymbol, Message> = {
  dot: msg('Dot'),
  cross: msg('Cross'),
  plus: msg('Plus'),
  circle: msg('Circle'),
  square: msg('Square'),
  triangle: msg('Triangle'),
  diamond: msg('Diamond'),
  crossedCircle: msg('Crossed circle'),
  crossedSquare: msg('Crossed square'),
  star: msg('Star'),
};

export const COMMAND_LABELS: Record<CommandType, Message> = {
  begin: msg('Start a line'),
  end: msg('End the line'),
  close: msg('Close the line'),
  continue: msg('Continue the line'),
  beginCurve: msg('Start a curve'),
  endCurve: msg('End the curve'),
  onCurve: msg('Middle of an arc'),
  circle: msg('Circle, then its radius'),
  rectangle: msg('Rectangle, then its width'),
  rightTurn: msg('Right-angle turns, then their lengths'),
  parallel: msg('Parallel, then its offset'),
  raise: msg('Raise the parallel, then the height'),
  join: msg('Join to a point, then its name'),
  recall: msg('Come from a point, then its name'),
  size: msg('Symbol size'),
};

import { createFilePoint } from '../import/fileContents';
import { decodeString, readEntityText, readExtendedData } from './decodeText';
import { type DxfEntity, getName } from './entities';
import { type DxfPoint, findLabelKind, isHeightLabelOf, parseHeightLabel } from './pointLabels';
import type { DxfVertex } from './transform';

type Attribute = [tag: string, text: string];

/** Can also be the size of a tree or a door. */
const AMBIGUOUS_HEIGHT_TAG = /height|h(o|oe|ö)he/i;
const SIZED_OBJECT = /(?<!s)tree|baum|door|window|width|breite|spread|girth|diam/i;
const SPOT_LEVEL = /spot|level|elev|h(oe|ö)hen|cota|point|punkt/i;

function getDefaultCode(layer: string): string {
  return layer === '0' ? '' : layer;
}

export function readPoint(entity: DxfEntity, { e, n, z }: DxfVertex, layer: string): DxfPoint {
  // The app's own extended data has a name, and says when a Z of 0 stands for no elevation.
  const { name, code, elevation } = readExtendedData(entity);
  const isOwnPoint = name !== undefined;
  return createFilePoint({
    name,
    code: code ?? (isOwnPoint ? '' : getDefaultCode(layer)),
    e,
    n,
    height: z !== 0 || (isOwnPoint && elevation === undefined) ? z : null,
    lineNumber: entity.lineNumber,
  }) as DxfPoint;
}

/** `context` holds the names of the block and its layer. */
function findLevelAttribute(
  attributes: Attribute[],
  z: number,
  context: string,
  isNamed: boolean,
): Attribute | undefined {
  const candidates = attributes.filter(
    ([tag, text]) => findLabelKind(tag) === 'height' && parseHeightLabel(text) !== null,
  );
  const isSize = SIZED_OBJECT.test(`${context} ${attributes.map(([tag]) => tag).join(' ')}`);
  return (
    candidates.find(([, text]) => z !== 0 && isHeightLabelOf(text, z)) ??
    candidates.find(([tag]) => !AMBIGUOUS_HEIGHT_TAG.test(tag)) ??
    (!isSize && (isNamed || SPOT_LEVEL.test(context)) ? candidates[0] : undefined)
  );
}

/** The point of an INSERT with a name or level attribute, whose block is only a symbol; else null. */
export function readBlockPoint(
  insert: DxfEntity,
  { e, n, z }: DxfVertex,
  layer: string,
): DxfPoint | null {
  if (readExtendedData(insert).name) return readPoint(insert, { e, n, z }, layer);
  if (insert.children.length === 0) return null;
  const attributes = insert.children
    .map((child): Attribute => [decodeString(getName(child)), readEntityText(child)])
    .filter(([, text]) => text !== '');
  const name = attributes.find(([tag]) => findLabelKind(tag) === 'name');
  const code = attributes.find(([tag]) => findLabelKind(tag) === 'code');
  const level = findLevelAttribute(attributes, z, `${getName(insert)} ${layer}`, Boolean(name));
  if (!name && !level) return null;
  const usedAttributes = [name, code, level && (z === 0 || isHeightLabelOf(level[1], z)) && level];
  const point = createFilePoint({
    name: name?.[1],
    code: code?.[1] ?? getDefaultCode(layer),
    e,
    n,
    height: z !== 0 ? z : parseHeightLabel(level?.[1] ?? ''),
    attributes: attributes.filter((attribute) => !usedAttributes.includes(attribute)),
    lineNumber: insert.lineNumber,
  });
  if (level && z === 0) point.isHeightFromText = true;
  return point as DxfPoint;
}

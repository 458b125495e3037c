import { RADIANS_PER_DEGREE } from '@/core/angles';
import { type Message, msg } from '@/core/message';
import { transformBlockText } from '@/domain/geometry/blocks';
import type { LineworkText } from '@/model/datasets/linework';

import { isCoordinate } from '../import/limits';
import { readEntityText } from './decodeText';
import { type DxfEntity, getNumber, GROUP } from './entities';
import type { EntityStyle } from './layerTable';
import { INVALID_COORDINATES, TILTED_PLANE } from './readShape';
import {
  combineTransforms,
  createInstance,
  IDENTITY,
  readPlaneTransform,
  readPosition,
  type Transform,
} from './transform';

interface TextLayout extends Pick<LineworkText, 'rotation' | 'align' | 'verticalAlign'> {
  /** The group code of the anchor's X. */
  anchorCode: number;
}

export const TEXT_TYPES = new Set(['TEXT', 'MTEXT', 'ATTRIB', 'ATTDEF']);

const ALIGNMENTS = [undefined, 'centre', 'right'] as const;
const ATTACHMENT_GROUP = 71;
const JUSTIFICATION_GROUP = 72;
const MIDDLE_JUSTIFICATION = 4;

/** The attachment point counts from 1 at the top left to 9 at the bottom right. */
function readParagraphLayout(entity: DxfEntity): TextLayout {
  const cellIndex = getNumber(entity, ATTACHMENT_GROUP, 1) - 1;
  const direction = readPosition(entity, GROUP.x + 1);
  return {
    anchorCode: GROUP.x,
    rotation: Number.isNaN(direction.e)
      ? getNumber(entity, GROUP.angle)
      : Math.atan2(direction.n, direction.e) / RADIANS_PER_DEGREE,
    align: ALIGNMENTS[cellIndex % 3],
    verticalAlign: (['top', 'middle'] as const)[Math.floor(cellIndex / 3)],
  };
}

/** Justified text is anchored at its second position. Text fitted between both starts at the first. */
function readLineLayout(entity: DxfEntity): TextLayout {
  const justification = getNumber(entity, JUSTIFICATION_GROUP);
  const isMiddle = justification === MIDDLE_JUSTIFICATION;
  const verticalIndex = isMiddle ? 2 : getNumber(entity, entity.type === 'TEXT' ? 73 : 74);
  const align = isMiddle ? 'centre' : ALIGNMENTS[justification];
  const isJustified = (align || verticalIndex !== 0) && entity.codes.includes(GROUP.x + 1);
  return {
    anchorCode: isJustified ? GROUP.x + 1 : GROUP.x,
    rotation: getNumber(entity, GROUP.angle),
    align,
    verticalAlign: ([undefined, undefined, 'middle', 'top'] as const)[verticalIndex],
  };
}

/** The text of one of `TEXT_TYPES` after `parentTransform`, or the reason why it is left out. */
export function readText(
  entity: DxfEntity,
  style: EntityStyle,
  parentTransform: Transform,
): LineworkText | Message {
  const content = readEntityText(entity);
  if (content === '') return msg('It has no text');
  const isParagraph = entity.type === 'MTEXT';
  const plane = isParagraph ? IDENTITY : readPlaneTransform(entity);
  if (!plane) return TILTED_PLANE;
  const layout = isParagraph ? readParagraphLayout(entity) : readLineLayout(entity);
  const { e, n } = readPosition(entity, layout.anchorCode);
  const height = Math.abs(getNumber(entity, GROUP.size)) || 1;
  const { layer, color } = style;
  let text: LineworkText = { text: content, layer, e, n, height, rotation: layout.rotation };
  if (color) text.color = color;
  if (layout.align) text.align = layout.align;
  if (layout.verticalAlign) text.verticalAlign = layout.verticalAlign;
  const transform = combineTransforms(parentTransform, plane);
  if (transform !== IDENTITY) text = transformBlockText(createInstance(transform, style), text);
  const isValid = [text.e, text.n, text.height, text.rotation].every(isCoordinate);
  return isValid ? text : INVALID_COORDINATES;
}

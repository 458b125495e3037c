import { formatLabel, msg, t } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Failure,
  type FieldPath,
  type Outcome,
  requireValue,
} from '@/core/outcome';
import {
  ROAD_SIDES,
  type RoadDesign,
  type RoadPart,
  type RoadSide,
  type RoadTemplate,
  type TemplateString,
} from '@/model/datasets/road';
import { describeNameList } from '@/quantities/formatText';

import { LENGTH_TOLERANCE } from '../geometry/coincidence';

/** One row of the template table. A value that its kind does not use is null. */
export interface StringInput {
  rowId: string;
  /** Blank continues the template of the row above. */
  template: string | null;
  kind: TemplateString['kind'] | 'batter';
  name: string | null;
  side: RoadSide | 'both' | null;
  width: number | null;
  crossfall: number | null;
  height: number | null;
  depth: number | null;
  cutSlope: number | null;
  fillSlope: number | null;
}

export interface PavementInput {
  rowId: string;
  name: string;
  thickness: number;
  /** Blank is every template. */
  template: string | null;
}

export const STRING_KIND_LABELS = {
  lane: msg('Lane'),
  shoulder: msg('Shoulder'),
  kerb: msg('Kerb'),
  verge: msg('Verge'),
  foreslope: msg('Foreslope'),
  ditch: msg('Ditch'),
  batter: msg('Batter'),
};

function findNamedItem<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  return items.find((item) => item.name.toLowerCase() === name.toLowerCase());
}

/** The id of the part called `name`, which is that of the first row to use the name. */
function registerPart(parts: RoadPart[], name: string, rowId: string): string {
  const part = findNamedItem(parts, name);
  if (!part) parts.push({ id: rowId, name });
  return part?.id ?? rowId;
}

export function findTemplateIndex(
  templates: readonly RoadTemplate[],
  name: string,
  path: FieldPath,
): Outcome<number> {
  const template = findNamedItem(templates, name);
  if (template) return createSuccess(templates.indexOf(template));
  const names = describeNameList(templates.map((item) => item.name));
  return createFailure(
    'unknownTemplate',
    path,
    msg('Enter one of the templates: {names}', { names }),
  );
}

/** Adds `row` to the outside of `template`. Returns the reason why it cannot be added, or null. */
function appendString(
  template: RoadTemplate,
  parts: RoadPart[],
  row: StringInput,
  index: number,
): Failure | null {
  const { kind, side } = row;
  const halves =
    side === 'left' || side === 'right' ? [template[side]] : [template.left, template.right];
  if (halves.some(({ batter }) => batter)) {
    const message = msg(
      'The batter above runs to the ground, so nothing can follow it on that side',
    );
    return createFailure('afterBatter', ['strings', index, 'kind'], message);
  }
  if (kind === 'batter') {
    const cutSlope = requireValue(row.cutSlope, 'cutSlope');
    for (const half of halves)
      half.batter = { cutSlope, fillSlope: requireValue(row.fillSlope, 'fillSlope') };
    return null;
  }
  const width = requireValue(row.width, 'width');
  if (kind !== 'kerb' && kind !== 'ditch' && width < LENGTH_TOLERANCE)
    return createFailure(
      'range',
      ['strings', index, 'width'],
      msg('Only a kerb or a ditch can have no width'),
    );

  const isTaken = (name: string): boolean => {
    const id = findNamedItem(parts, name)?.id;
    return halves.some(({ strings }) => strings.some((item) => item.id === id));
  };
  if (row.name && isTaken(row.name))
    return createFailure(
      'duplicate',
      ['strings', index, 'name'],
      msg('This side already has a string of this name'),
    );
  const kindName = formatLabel(STRING_KIND_LABELS[kind]);
  let name = row.name || kindName;
  for (let number = 2; isTaken(name); number++) name = `${kindName} ${number}`;

  const id = registerPart(parts, name, row.rowId);
  const rise = (width * (row.crossfall ?? 0)) / 100 + (row.height ?? 0) - (row.depth ?? 0);
  for (const half of halves) half.strings.push({ id, kind, width, rise });
  return null;
}

/** Builds templates from the tables `strings` and `layers`, at which any error is reported. */
export function designTemplates(
  stringRows: readonly StringInput[],
  layerRows: readonly PavementInput[],
): Outcome<Pick<RoadDesign, 'strings' | 'layers' | 'templates'>> {
  const templates: RoadTemplate[] = [];
  const strings: RoadPart[] = [];
  let name = t('Typical');
  for (const [index, row] of stringRows.entries()) {
    name = row.template || name;
    let template = findNamedItem(templates, name);
    if (!template) {
      const [left, right] = ROAD_SIDES.map(() => ({ strings: [], batter: null }));
      template = { name, lift: 0, left, right, layers: [] };
      templates.push(template);
    }
    const failure = appendString(template, strings, row, index);
    if (failure) return failure;
  }

  const layers: RoadPart[] = [];
  for (const [index, row] of layerRows.entries()) {
    const match = row.template
      ? findTemplateIndex(templates, row.template, ['layers', index, 'template'])
      : null;
    if (match && !match.ok) return match;
    const id = registerPart(
      layers,
      row.name || t('Layer {number}', { number: index + 1 }),
      row.rowId,
    );
    for (const template of match ? [templates[match.value]] : templates) {
      if (template.layers.some((layer) => layer.id === id))
        return createFailure(
          'duplicate',
          ['layers', index, 'name'],
          msg('There is already a layer of this name'),
        );
      template.layers.push({ id, depth: (template.layers.at(-1)?.depth ?? 0) + row.thickness });
    }
  }
  return createSuccess({ strings, layers, templates });
}

import type { Job } from '@/core/job';
import { formatLabel } from '@/core/message';
import { repeatInSlices } from '@/core/slices';
import {
  convertInstance,
  convertText,
  type GridConversion,
} from '@/domain/geodesy/change/gridConversion';
import type { FileContents } from '@/formats/import/fileContents';
import type { Linework } from '@/model/datasets/linework';

import { convertGridPoint, convertPlanePoint, UNCONVERTIBLE_POSITION } from './convertPoints';
import type { Converter } from './loadConverter';

type Drawing = Omit<Linework, 'lines'>;

/** Omits empty lists. Blocks keep the file's unit, and each instance scales its block to metres. */
export function* convertDrawing(
  converter: Converter,
  source: FileContents['drawing'],
  reportItem: (subject: string, reason: string) => void,
): Job<Drawing> {
  if (!source) return {};
  const convertPoint: GridConversion = (point) => convertPlanePoint(converter, point);
  const drawing: Drawing = source.layerColors.length > 0 ? { layerColors: source.layerColors } : {};
  yield* repeatInSlices(source.texts.length, (index) => {
    const text = convertText(source.texts[index], convertPoint);
    if (text) (drawing.texts ??= []).push(text);
    else reportItem(source.texts[index].text, formatLabel(UNCONVERTIBLE_POSITION));
  });
  yield* repeatInSlices(source.instances.length, (index) => {
    const sourceInstance = source.instances[index];
    const { name } = source.blocks[sourceInstance.blockIndex];
    const position = convertGridPoint(converter, sourceInstance);
    if (typeof position === 'string') return reportItem(name, position);
    const instance = convertInstance(sourceInstance, convertPoint);
    if (!instance) return reportItem(name, formatLabel(UNCONVERTIBLE_POSITION));
    const zz = instance.zz * converter.settings.metresPerHeightUnit;
    (drawing.instances ??= []).push({ ...instance, z: position.z, zz });
    drawing.blocks = source.blocks;
  });
  return drawing;
}

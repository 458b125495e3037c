import type { ReactElement } from 'react';

import { formatLabel, type Label, msg } from '@/core/message';
import type { DxfOptions } from '@/model/projectView';
import { Toggle } from '@/ui/Toggle';

import type { ExportFormat } from './exportFormats';
import type { ExportItem } from './exportItems';

interface DrawingTogglesProps {
  format: ExportFormat;
  items: readonly ExportItem[];
  options: DxfOptions;
  onChange: (options: DxfOptions) => void;
}

const TOGGLES: {
  key: keyof DxfOptions;
  label: Label;
  hint: Label;
  appliesTo: (item: ExportItem) => boolean;
}[] = [
  {
    key: 'hasLabels',
    label: msg('Point labels'),
    hint: msg('Names and elevations, on their own layers'),
    appliesTo: () => true,
  },
  {
    key: 'hasSpatialLines',
    label: msg('3D lines'),
    hint: msg('Lines keep their levels. Switch off for a flat drawing'),
    appliesTo: ({ kind }) => kind === 'figure',
  },
  {
    key: 'hasSights',
    label: msg('Sight lines'),
    hint: msg('From each station to its targets'),
    appliesTo: ({ figure }) => Boolean(figure?.isWorking),
  },
  {
    key: 'hasFaces',
    label: msg('Surface triangles'),
    hint: msg('3D faces as well as contours'),
    appliesTo: ({ figure }) => figure?.dataset?.kind === 'surface',
  },
  {
    key: 'trimsContours',
    label: msg('Trim contours'),
    hint: msg('None across unsurveyed ground at the edge'),
    appliesTo: ({ figure }) =>
      figure?.dataset?.kind === 'surface' && figure.calculationType !== null,
  },
];

export function DrawingToggles({
  format,
  items,
  options,
  onChange,
}: DrawingTogglesProps): ReactElement[] {
  const hasContours = format.contentKind === 'geometry' && format.id !== 'landXml';
  const toggles = TOGGLES.filter(
    ({ key, appliesTo }) =>
      (format.id === 'dxf' || (key === 'trimsContours' && hasContours)) && items.some(appliesTo),
  );
  return toggles.map(({ key, label, hint }) => (
    <Toggle
      key={key}
      label={formatLabel(label)}
      hint={formatLabel(hint)}
      value={options[key]}
      onChange={(value) => onChange({ ...options, [key]: value })}
    />
  ));
}

import { type Label, msg } from '@/core/message';
import { type DatasetValue, type Draft } from '@/model/draft';

import type { DraftTexts } from '../core/definition';

/** The type of the Road calculator, which is stored with its calculations. */
export const ROAD_TYPE = 'alignment';

/** One tab of a road. Each of its calculators reads the road through its `alignment` field. */
export interface RoadView {
  key: string;
  label: Label;
  /** With more than one, the user chooses by `label` when the road has none yet. */
  tools: readonly { type: string; label?: Label; texts?: DraftTexts }[];
}

export const ROAD_VIEWS: readonly RoadView[] = [
  {
    key: 'design',
    label: msg('Design'),
    tools: [{ type: ROAD_TYPE, texts: { source: 'alignment' } }],
  },
  { key: 'pegs', label: msg('Pegs'), tools: [{ type: 'alignment-pegs' }] },
  { key: 'offsets', label: msg('Chainage, offset'), tools: [{ type: 'chainage-offset' }] },
  { key: 'cutSheet', label: msg('Cut sheet'), tools: [{ type: 'cut-sheet' }] },
  {
    key: 'sections',
    label: msg('Sections'),
    tools: [
      {
        type: 'cross-sections',
        label: msg('From levels or points'),
        texts: { centreline: 'alignment' },
      },
      { type: 'surface-sections', label: msg('From a surface') },
    ],
  },
];

export function findRoadView(type: string): RoadView | undefined {
  return ROAD_VIEWS.find(({ tools }) => tools.some((tool) => tool.type === type));
}

/** The alignment that a view's draft reads; null for a straight or for none. */
export function getLinkedRoadId({ values }: Pick<Draft, 'values'>): string | null {
  const isLinked = (values.centreline ?? values.source) === 'alignment';
  return (isLinked && (values.alignment as DatasetValue).link?.datasetId) || null;
}

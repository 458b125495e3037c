import { type ReactElement, useMemo } from 'react';

import type { Finding } from '@/application/jobCheck/finding';
import { sampleItems } from '@/core/lists';
import { createSquareBounds, getBoundsCentre, mergeBounds } from '@/domain/geometry/bounds';
import { computeBounds } from '@/domain/geometry/plane';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { describePick } from '@/features/map/describePick';
import type { MapHighlight } from '@/features/map/scene/highlight';
import { SiteMap } from '@/features/map/SiteMap';
import { useStaleness } from '@/features/updates/useStaleness';
import { showToast } from '@/ui/overlay/toast';

const MAX_MARK_COUNT = 150;
/** With more marks than this, only the first and the last are named. */
const MAX_LABEL_COUNT = 12;
/** Metres of the site that show around a finding, at least. */
const MIN_VIEW_RADIUS = 20;

/** The site map, with the points and lines of `finding` highlighted. */
export function FindingMap({ finding: { marks, lines } }: { finding: Finding }): ReactElement {
  const format = useDisplayFormat();
  const staleness = useStaleness();
  const grid = useProjectGrid(useCurrentProject().georeference);
  const highlight = useMemo((): MapHighlight => {
    const sampledMarks = [...new Set(sampleItems(marks, MAX_MARK_COUNT).concat(marks.slice(-1)))];
    return {
      lines: lines ?? [],
      marks: sampledMarks.map(({ e, n, id, name }, index) => {
        const isNamed =
          marks.length <= MAX_LABEL_COUNT || index === 0 || index === sampledMarks.length - 1;
        return { e, n, key: id ?? String(index), label: isNamed ? name : '' };
      }),
    };
  }, [marks, lines]);
  const bounds = computeBounds([
    ...highlight.marks,
    ...highlight.lines.flatMap(({ vertices }) => vertices),
  ]);
  return (
    <SiteMap
      start={{
        bounds:
          bounds &&
          mergeBounds(bounds, createSquareBounds(getBoundsCentre(bounds), MIN_VIEW_RADIUS)),
      }}
      grid={grid}
      highlight={highlight}
      onPick={(pick) => showToast({ message: describePick(pick, format, staleness) })}
    />
  );
}

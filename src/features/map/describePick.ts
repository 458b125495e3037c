import type { Staleness } from '@/application/dependencies/staleness';
import { findSelectedLine, type MapPick } from '@/application/geometry/mapPick';
import { t } from '@/core/message';
import { describePosition } from '@/features/points/describePosition';
import type { DisplayFormat } from '@/quantities/units';

/** Names the snap together with what it is on. */
export function formatPickTitle({ snap, name, code, line }: MapPick): string {
  if (!line) return code ? `${name} · ${code}` : name;
  return t(
    '{snap, select, end {End of {name}} middle {Middle of {name}} centre {Centre of {name}} intersection {Intersection on {name}} other {Nearest on {name}}}',
    { snap, name: line.name },
  );
}

/** For a toast: the name of a line, or a position with its coordinates unless they are stale. */
export function describePick(
  pick: MapPick,
  format: DisplayFormat,
  { pointIds }: Staleness,
): string {
  const line = findSelectedLine([pick]);
  if (line) return line.name;
  const name = formatPickTitle(pick);
  if (pick.pointIds.some((id) => pointIds.has(id))) return t('{name} (stale)', { name });
  return `${name}\n${describePosition({ ...pick, observation: null }, format)}`;
}

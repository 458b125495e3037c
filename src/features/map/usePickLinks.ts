import type { MapPick } from '@/application/geometry/mapPick';
import { planPickLinks } from '@/application/geometry/planPickLinks';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { showToast } from '@/ui/overlay/toast';

type LinkPicks = (calculationId: string, picks: readonly MapPick[]) => Promise<readonly MapPick[]>;

/** Writes `planPickLinks`. After a failed write, which is shown, it resolves to `picks` as they are. */
export function usePickLinks(): LinkPicks {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  return async (calculationId, picks) => {
    if (picks.every(({ point }) => point)) return picks;
    let linkedPicks = picks;
    const isSaved = await writeChanges(async () => {
      const plan = await planPickLinks(store, projectId, calculationId, picks);
      linkedPicks = plan.linkedPicks;
      return plan.changes;
    });
    if (!isSaved) return picks;
    const count = linkedPicks.filter((pick, index) => pick !== picks[index]).length;
    if (count > 0)
      showToast({
        message: t('{count, plural, one {# point} other {# points}} stored', { count }),
      });
    return linkedPicks;
  };
}

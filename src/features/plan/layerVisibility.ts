import { create } from 'zustand';

const DEFAULT_HIDDEN_IDS: ReadonlySet<string> = new Set(['codes', 'elevations']);

/** Hidden layers by project: shared by the plan and its pickers, and kept until the app closes. */
const useLayerStore = create<Partial<Record<string, ReadonlySet<string>>>>(() => ({}));

export function setLayerVisibility(projectId: string, layerId: string, isVisible: boolean): void {
  const hiddenIds = new Set(useLayerStore.getState()[projectId] ?? DEFAULT_HIDDEN_IDS);
  if (isVisible) hiddenIds.delete(layerId);
  else hiddenIds.add(layerId);
  useLayerStore.setState({ [projectId]: hiddenIds });
}

export function useHiddenLayerIds(projectId: string): ReadonlySet<string> {
  return useLayerStore((state) => state[projectId] ?? DEFAULT_HIDDEN_IDS);
}

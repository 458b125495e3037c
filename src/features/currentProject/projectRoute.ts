type ScreenPath =
  | 'as-staked'
  | 'calibration'
  | 'capture'
  | 'check'
  | 'codes'
  | 'converter'
  | 'coordinate-system'
  | 'deleted'
  | 'export'
  | 'field-book'
  | 'identify-grid'
  | 'import'
  | 'layers'
  | 'photos'
  | 'merge'
  | 'plan-sheet'
  | 'network'
  | 'settings'
  | 'stakeout'
  | 'total-station'
  | 'traverse'
  | 'updates'
  | `${'calculation' | 'note' | 'point' | 'setup'}/${string}`;

/** A route under src/app/project/[projectId], with an optional query. */
export type ProjectPath = ScreenPath | `${ScreenPath}?${string}`;

/** Without `path`, the route of the project screen. */
export function getProjectRoute(projectId: string, path?: ProjectPath): string {
  return `/project/${projectId}${path ? `/${path}` : ''}`;
}

/** The Map tab, centred on the selected point `pointId`, or else fitted to the whole site. */
export function getMapRoute(projectId: string, pointId?: string): string {
  return `${getProjectRoute(projectId)}?tab=map&focus=${encodeURIComponent(pointId ?? 'site')}`;
}

type ScreenPath =
  | 'as-staked'
  | 'calibration'
  | 'capture'
  | 'codes'
  | 'converter'
  | 'coordinate-system'
  | 'deleted'
  | 'export'
  | 'identify-grid'
  | 'import'
  | 'layers'
  | 'plan'
  | 'settings'
  | 'stakeout'
  | 'updates'
  | `${'calculation' | 'note' | 'point'}/${string}`;

/** A route under src/app/project/[projectId], with an optional query. */
export type ProjectPath = ScreenPath | `${ScreenPath}?${string}`;

/** Without `path`, the route of the project screen. */
export function getProjectRoute(projectId: string, path?: ProjectPath): string {
  return `/project/${projectId}${path ? `/${path}` : ''}`;
}

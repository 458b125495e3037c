import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactElement, useMemo, useState } from 'react';

import { t } from '@/core/message';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import type { SpatialPoint } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';
import { isPlotted, type SurveyPoint } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { Column, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { GridFactorList } from '../GridFactorList';
import { SiteHeightSheet } from './SiteHeightSheet';

interface GridGroundSectionProps {
  grid: ProjectGrid;
  points: readonly SurveyPoint[] | undefined;
}

/** Bounds the search in a large project whose coordinates are all outside the grid's area. */
const MAX_SEARCHED_POINT_COUNT = 200;

/** The first point that has scale factors, else the site. */
function findReferencePoint(
  { site }: Georeference,
  grid: ProjectGrid,
  points: readonly SurveyPoint[] = [],
): (SpatialPoint & { name: string }) | null {
  const sitePoint = site && grid.convertToGrid(site);
  const candidates = [
    ...points.slice(0, MAX_SEARCHED_POINT_COUNT).filter(isPlotted),
    ...(sitePoint ? [{ ...sitePoint, z: null, name: t('the site') }] : []),
  ];
  return candidates.find((point) => grid.getScaleFactors(point) !== null) ?? null;
}

function describeSiteHeight({ siteHeight }: Georeference, format: DisplayFormat): string {
  if (!siteHeight) return t('Not set: coordinates without an elevation are scaled at sea level');
  const height = formatQuantity(
    { kind: 'length', value: siteHeight.value },
    { ...format, decimals: 0 },
  );
  return t(
    '{height} above {reference, select, ellipsoid {the ellipsoid} other {sea level}}, for coordinates without an elevation',
    { height, reference: siteHeight.reference },
  );
}

export function GridGroundSection({ grid, points }: GridGroundSectionProps): ReactElement | null {
  const { georeference } = useCurrentProject();
  const format = useDisplayFormat();
  const [isEditing, setIsEditing] = useState(false);
  const point = useMemo(
    () => findReferencePoint(georeference, grid, points),
    [georeference, grid, points],
  );
  if (georeference.system.kind === 'local') return null;
  const position = point && grid.convertToGeographic(point);
  return (
    <Section title={t('Grid and ground')}>
      <Column gap="none">
        <Text variant="label">
          {point
            ? t('At {name}. True bearing = grid bearing + convergence.', { name: point.name })
            : t('Convergence and scale factors appear once the project has a point on this grid.')}
        </Text>
        {point && (
          <GridFactorList
            convergence={position && grid.getConvergence(position)}
            factors={grid.getScaleFactors(point)}
          />
        )}
        <ListRow
          icon={Mountain}
          title={t('Site height')}
          detail={describeSiteHeight(georeference, format)}
          onPress={() => setIsEditing(true)}
        />
      </Column>
      {isEditing && <SiteHeightSheet onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

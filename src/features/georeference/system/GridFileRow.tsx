import { useQuery } from '@tanstack/react-query';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import { type ReactElement, useMemo, useState } from 'react';

import { formatLabel, t } from '@/core/message';
import { listGridOffers, loadGridCatalogue } from '@/domain/geodesy/grids/gridCatalogue';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { describeGridError } from '@/features/liveView/GridNotices';
import type { GridKind } from '@/model/georeference';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import type { ChangeRequest } from '../review/useChangeReview';
import { describeFrame, getGridTitle, GRID_KIND_TITLES, GridFileSheet } from './GridFileSheet';

interface GridFileRowProps {
  kind: GridKind;
  grid: ProjectGrid;
  onChange: (request: ChangeRequest) => void;
}

/** The project's shift grid or geoid, or the published one that would suit it. */
export function GridFileRow({ kind, grid, onChange }: GridFileRowProps): ReactElement {
  const { georeference } = useCurrentProject();
  const [isOpen, setIsOpen] = useState(false);
  const catalogue = useQuery({ queryKey: ['gridCatalogue'], queryFn: loadGridCatalogue }).data;
  const offers = useMemo(
    () => (catalogue ? listGridOffers(catalogue, georeference, kind) : []),
    [catalogue, georeference, kind],
  );
  const reference = grid.gridFiles[kind];
  const error = grid.listGridErrors().find((gridError) => gridError.kind === kind);
  const defaultDetail = kind === 'shift' ? t('None') : t('EGM96, good to about 1\u00a0m');
  return (
    <>
      <ListRow
        icon={kind === 'shift' ? Grid3x3 : MoveVertical}
        title={formatLabel(GRID_KIND_TITLES[kind])}
        detail={reference ? getGridTitle(kind, reference) : defaultDetail}
        onPress={() => setIsOpen(true)}
      >
        {reference && <Text variant="label">{describeFrame(reference)}</Text>}
        {error && <Badge status="danger" label={describeGridError(error)} />}
        {!reference && offers.length > 0 && (
          <Badge
            status="info"
            label={t('{name} is available', { name: getGridTitle(kind, offers[0]) })}
          />
        )}
      </ListRow>
      {isOpen && (
        <GridFileSheet
          kind={kind}
          offers={offers}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

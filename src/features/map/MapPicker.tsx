import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { type MapPick, toggleCorner } from '@/application/geometry/mapPick';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { formatPickTitle } from './describePick';
import { highlightPicks } from './scene/highlight';
import { SiteMap } from './SiteMap';
import { useProjectView } from './useProjectView';

interface MapPickerProps {
  title: string;
  /** `ordered` joins the positions as they are tapped. */
  mode: 'single' | 'ordered';
  /** Drawn in place of the site, in coordinates of its own. */
  geometry?: ProjectGeometry;
  convertPick?: (pick: MapPick) => MapPick;
  /** Called, after `onClose`, with the positions in the order in which they were tapped. */
  onPick: (picks: MapPick[]) => void;
  onClose: () => void;
}

const MAX_LISTED_NAME_COUNT = 6;

/** Picks project points, or any other snap, on the site map. */
export function MapPicker(props: MapPickerProps): ReactElement {
  const { title, mode, geometry, convertPick, onPick, onClose } = props;
  const grid = useProjectGrid(useCurrentProject().georeference);
  const [{ camera }] = useProjectView();
  const [picks, setPicks] = useState<MapPick[]>([]);
  const highlight = useMemo(() => highlightPicks(picks), [picks]);
  const isSingle = mode === 'single';
  const hint = isSingle ? t('Tap a point or a corner') : t('Tap points or corners in order');
  const names = picks
    .slice(-MAX_LISTED_NAME_COUNT)
    .map((pick) => (isSingle && pick.line ? formatPickTitle(pick) : pick.name));
  if (picks.length > names.length) names.unshift('…');

  const selectPick = (pick: MapPick): void =>
    setPicks(toggleCorner(isSingle ? picks.filter(({ key }) => key === pick.key) : picks, pick));

  const actions = (
    <>
      {!isSingle && picks.length > 0 && (
        <Button label={t('Remove last')} onPress={() => setPicks(picks.slice(0, -1))} />
      )}
      <Button
        label={
          isSingle
            ? t('Use point')
            : t('Use {count, plural, one {# point} other {# points}}', { count: picks.length })
        }
        variant="primary"
        isExpanded
        disabledReason={picks.length === 0 ? hint : null}
        onPress={() => {
          onClose();
          onPick(picks);
        }}
      />
    </>
  );

  return (
    <Sheet title={title} isFullBleed actions={actions} onClose={onClose}>
      <SiteMap
        {...(geometry ? { geometry, start: {}, grid: null } : { start: { camera }, grid })}
        highlight={highlight}
        onPick={(pick) => selectPick(convertPick?.(pick) ?? pick)}
      />
      <Text
        role="status"
        aria-live="polite"
        numberOfLines={1}
        color={picks.length > 0 ? 'text' : 'mutedText'}
        style={styles.status}
      >
        {names.join(', ') || hint}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

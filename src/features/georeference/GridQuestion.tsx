import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { t } from '@/core/message';
import { isGridUndecided } from '@/domain/geodesy/initializeGeoreference';
import { getSystemCode, getSystemName } from '@/domain/geodesy/systemNames';
import { findUtmZone } from '@/domain/geodesy/utmZone';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { usePoints } from '@/features/data';
import { useCoarsePosition } from '@/features/location/useCoarsePosition';
import { useLocatedGeoreference } from '@/features/location/useLivePosition';
import { type CoordinateSystem, type UtmZone } from '@/model/georeference';
import type { SurveyPoint } from '@/model/point';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { SystemPicker, type SystemPickerTab } from './picker/SystemPicker';
import { createSystemRequest, useChangeReview } from './review/useChangeReview';

function GridQuestionSheet({
  zone,
  onClose,
}: {
  zone: UtmZone | null;
  onClose: () => void;
}): ReactElement {
  const review = useChangeReview();
  const position = useCoarsePosition();
  const [pickerTab, setPickerTab] = useState<SystemPickerTab | null>(null);
  const localSystem = { kind: 'utm', zone: zone ?? (position && findUtmZone(position)) } as const;
  const changeSystem = (system: CoordinateSystem): void =>
    void review.reviewChange(createSystemRequest(system));
  return (
    <Sheet
      title={t('Which grid are your coordinates on?')}
      actions={<Button label={t('Not now')} isExpanded onPress={onClose} />}
      onClose={onClose}
    >
      <Text>
        {t('The grid sets the scale factor of distances, and where GPS points fall among yours.')}
      </Text>
      <Column gap="none">
        {localSystem.zone && (
          <ListRow
            icon={LocateFixed}
            title={getSystemName(localSystem)}
            detail={t('WGS 84, where you are now')}
            onPress={() => changeSystem(localSystem)}
          />
        )}
        <ListRow
          icon={Globe}
          title={t('Choose a UTM zone')}
          detail={t('On WGS 84')}
          onPress={() => setPickerTab('utm')}
        />
        <ListRow
          icon={Search}
          title={t('A national or state grid')}
          detail={t('Search by name, place or EPSG code')}
          onPress={() => setPickerTab('catalogue')}
        />
        <ListRow
          icon={Ruler}
          title={t('A site grid')}
          detail={t('Distances are never scaled')}
          onPress={() => changeSystem({ kind: 'local' })}
        />
      </Column>
      {pickerTab && (
        <SystemPicker
          title={t('Choose a system')}
          initialTab={pickerTab}
          isForFile
          onPick={changeSystem}
          onClose={() => setPickerTab(null)}
        />
      )}
      {review.sheet}
    </Sheet>
  );
}

interface GridQuestionProps {
  /** The coordinates that are about to be scaled or compared with a fix. */
  points: readonly Pick<SurveyPoint, 'e' | 'n'>[];
  /** The zone of the live fix. */
  zone?: UtmZone | null;
  /** Called once the project has the chosen grid. */
  onAnswered?: () => void;
}

/** Asks for the grid of `points`, once for each mount, if the project has none and they need one. */
export function GridQuestion({
  points,
  zone = null,
  onAnswered,
}: GridQuestionProps): ReactElement | null {
  const { georeference } = useCurrentProject();
  const [isDismissed, setIsDismissed] = useState(false);
  const isUndecided = useMemo(() => isGridUndecided(georeference, points), [georeference, points]);
  const hasGrid = getSystemCode(georeference.system) !== '';
  const isOpen = isUndecided && !isDismissed;
  const wasOpenRef = useRef(false);
  const handleAnswer = useEffectEvent(() => onAnswered?.());
  useEffect(() => {
    if (wasOpenRef.current && hasGrid) handleAnswer();
    wasOpenRef.current = isOpen;
  }, [isOpen, hasGrid]);
  return isOpen ? <GridQuestionSheet zone={zone} onClose={() => setIsDismissed(true)} /> : null;
}

/** For capture and stakeout, whose first stored fix would otherwise choose the grid. */
export function LiveGridQuestion(): ReactElement | null {
  const points = usePoints(useCurrentProject().id).data;
  const { system } = useLocatedGeoreference();
  return points ? (
    <GridQuestion points={points.all} zone={system.kind === 'utm' ? system.zone : null} />
  ) : null;
}

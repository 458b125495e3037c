import { type ReactElement, useState } from 'react';

import { reduceShot } from '@/application/measurement/planCapture';
import { t } from '@/core/message';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import { applyShotOffset } from '@/domain/gnss/offsetShot';
import { CodeKey } from '@/features/codes/coding/CodeKey';
import type { Coding } from '@/features/codes/coding/useCoding';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import type { GnssObservation } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';
import { formatValue } from '@/quantities/formatQuantity';
import { showErrorToast } from '@/ui/overlay/toast';

import { type OffsetChoice, OffsetSheet } from './OffsetSheet';

interface ShotOffsetControl {
  /** The key for the code bar, with its sheet. */
  key: ReactElement;
  /** Resolves to null, after saying why, when the offset has no direction. */
  applyOffset(observation: GnssObservation): Promise<GnssObservation | null>;
  /** Clears an offset that was for one shot. */
  finishShot(): void;
}

/** The direction of travel is from the last point of the chosen line, or else from the last shot. */
function findPreviousPoint(
  { drawing, code }: Coding,
  lastCapture: SurveyPoint | undefined,
): SurveyPoint | undefined {
  const name = drawing && parseCode(drawing.library, code).entries.at(-1)?.stringName;
  return drawing?.openLines.find(({ stringName }) => stringName === name)?.lastPoint ?? lastCapture;
}

export function useShotOffset(
  coding: Coding,
  lastCapture: SurveyPoint | undefined,
): ShotOffsetControl {
  const project = useCurrentProject();
  const format = useDisplayFormat();
  const [offset, setOffset] = useState<OffsetChoice | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const previousPoint = findPreviousPoint(coding, lastCapture);
  const distanceText = offset && formatValue({ kind: 'length', value: offset.distance }, format);
  return {
    key: (
      <>
        <CodeKey
          role="button"
          label={t('Offset')}
          accessibilityLabel={
            distanceText ? t('Offset {distance}', { distance: distanceText }) : undefined
          }
          detail={distanceText ?? undefined}
          isSelected={offset !== null}
          onPress={() => setIsEditing(true)}
        />
        {isEditing && (
          <OffsetSheet
            offset={offset}
            previousPoint={previousPoint}
            onChange={setOffset}
            onClose={() => setIsEditing(false)}
          />
        )}
      </>
    ),
    async applyOffset(observation) {
      if (!offset) return observation;
      const { grid } = await reduceShot(project, observation);
      const offsetObservation = applyShotOffset(observation, offset, previousPoint, grid);
      if (!offsetObservation)
        showErrorToast(
          t('The offset has no direction. Move away from the previous point, or give a bearing.'),
        );
      return offsetObservation;
    },
    finishShot: () =>
      setOffset((current) => (current === offset && !current?.isKept ? null : current)),
  };
}

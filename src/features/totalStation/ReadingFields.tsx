import {
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLabel, type Message, msg, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { MeasureControls } from '@/features/instruments/totalStation/MeasureControls';
import type { ReadingOrder } from '@/model/captureSettings';
import type { SightReadings } from '@/model/fieldBook';
import { FocusBoundaryContext, FocusChainContext, type FocusMove } from '@/ui/focusChain';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { useStableCallback } from '@/ui/useStableCallback';

import { OffsetFields, type OffsetForm } from './OffsetFields';
import type { ReadingsForm } from './useReadings';

export const READING_LABELS: Record<keyof SightReadings, Message> = {
  direction: msg('Hz'),
  zenith: msg('V'),
  distance: msg('SD'),
};

export const READING_ORDERS: Record<ReadingOrder, (keyof SightReadings)[]> = {
  directionFirst: ['direction', 'zenith', 'distance'],
  zenithFirst: ['zenith', 'direction', 'distance'],
  distanceFirst: ['distance', 'zenith', 'direction'],
};

interface ReadingFieldsProps {
  readings: ReadingsForm;
  offset?: OffsetForm;
  /** Whether a total station can supply the readings. `offered` also shows a button that connects one. */
  instrumentUse?: 'never' | 'ifConnected' | 'offered';
  /** Called by Next in the last field, and by Measure. When it resolves to true, Next returns to the first field. */
  onComplete?: () => Promise<boolean>;
  children?: ReactNode;
}

/** The readings in the order in which the instrument shows them. */
export function ReadingFields({
  readings: { form, fillReadings },
  offset,
  instrumentUse = 'ifConnected',
  onComplete,
  children,
}: ReadingFieldsProps): ReactElement {
  const { readingOrder = 'directionFirst' } = useCurrentProject().capture;
  const focusChain = use(FocusChainContext);
  const viewRef = useRef<View>(null);
  const onExit = useStableCallback((move: FocusMove): boolean => {
    if (!onComplete || move.direction !== 'next') return false;
    void onComplete().then((isStored) => isStored && focusChain.focusWithin(viewRef.current, move));
    return true;
  });
  const boundary = useMemo(() => ({ viewRef, onExit }), [onExit]);
  // `onComplete` reads the fields, so it runs after the render that fills them.
  const [measuredShotCount, setMeasuredShotCount] = useState(0);
  const completeShot = useStableCallback(() => onComplete?.());
  useEffect(() => {
    if (measuredShotCount > 0) void completeShot();
  }, [measuredShotCount, completeShot]);
  function acceptReadings(readings: SightReadings, shouldStore: boolean): void {
    const isSecondSight = !form.isBlank('distance') && offset?.fillSecondSight(readings);
    if (!isSecondSight) fillReadings(readings);
    if (shouldStore && (isSecondSight || (offset?.isComplete ?? true)))
      setMeasuredShotCount((count) => count + 1);
  }

  return (
    <FocusBoundaryContext value={boundary}>
      <Column ref={viewRef} collapsable={false} gap="sm">
        {instrumentUse !== 'never' && (
          <MeasureControls
            offersConnection={instrumentUse === 'offered'}
            onReadings={acceptReadings}
          />
        )}
        <Row isWrapping style={styles.row}>
          {READING_ORDERS[readingOrder].map((key) => (
            <NumberField
              key={key}
              label={formatLabel(READING_LABELS[key])}
              isExpanded
              {...form.getFieldProps(key)}
            />
          ))}
        </Row>
        {form.isBlank('zenith') && !form.isBlank('distance') && !form.isBlank('direction') && (
          <Badge status="warning" label={t('Without V, the distance is taken as horizontal')} />
        )}
        {offset && <OffsetFields offset={offset} />}
        {children}
      </Column>
    </FocusBoundaryContext>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });

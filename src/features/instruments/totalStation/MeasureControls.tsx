import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore as useStoreState } from 'zustand';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { InstrumentError, type MeasuredSight } from '@/formats/instruments/protocols/protocol';
import type { SightReadings } from '@/model/fieldBook';
import { useServices } from '@/services/services';
import { Button, IconButton } from '@/ui/Button';
import { runAfterDismissal } from '@/ui/dialogQueue';
import { Row } from '@/ui/layout';
import { Badge, Notice, type Status } from '@/ui/Notice';
import { useStableCallback } from '@/ui/useStableCallback';

import { CONNECTION_BADGES } from '../connectionLabels';
import { updateActiveProfile } from '../profiles';
import { describeInstrumentError } from './describeInstrumentError';
import { TotalStationSheet } from './TotalStationSheet';
import { type ActiveTotalStation, useTotalStation } from './useTotalStation';
import { VerificationSheet } from './VerificationSheet';

interface MeasureControlsProps {
  /** Shows a button that connects an instrument, while there is none. */
  offersConnection?: boolean;
  /** `shouldStore` is false when the user must look at the readings first. */
  onReadings: (readings: SightReadings, shouldStore: boolean) => void;
}

function MeasureButtons({
  profile,
  session,
  onReadings,
  onOpenSettings,
}: ActiveTotalStation & MeasureControlsProps & { onOpenSettings: () => void }): ReactElement {
  const store = useStore();
  const { haptics } = useServices();
  const { lengthUnit } = useCurrentProject().units;
  const { status } = useStoreState(session.connection.store);
  const [isMeasuring, setIsMeasuring] = useState(false);
  const [notice, setNotice] = useState<{ status: Status; message: string } | null>(null);
  const [unverifiedSight, setUnverifiedSight] = useState<MeasuredSight | null>(null);
  useEffect(() => () => session.cancelMeasurement(), [session]);

  const acceptSight = useStableCallback(({ readings, isUncorrected }: MeasuredSight) => {
    onReadings(readings, profile.storesOnMeasure && readings.distance !== null && !isUncorrected);
    haptics.playFeedback(isUncorrected ? 'error' : 'key');
    if (!isUncorrected) return;
    setNotice({
      status: 'warning',
      message: t(
        'The instrument could not fully correct this shot. Check its level and compensator before you use it.',
      ),
    });
  });

  async function measureSight(hasDistance: boolean): Promise<void> {
    if (!profile.protocol) return onOpenSettings();
    setNotice(null);
    setIsMeasuring(true);
    try {
      const sight = await session.measureSight(profile.protocol, {
        hasDistance,
        footUnit: lengthUnit === 'm' ? 'ft' : lengthUnit,
      });
      if (profile.isVerified) acceptSight(sight);
      else setUnverifiedSight(sight);
    } catch (error) {
      if (!(error instanceof InstrumentError)) throw error;
      haptics.playFeedback('error');
      setNotice({
        status: error.fault === 'cancelled' ? 'info' : 'danger',
        message: describeInstrumentError(error),
      });
    } finally {
      setIsMeasuring(false);
    }
  }

  function answerVerification(sight: MeasuredSight, isMatch: boolean): void {
    setUnverifiedSight(null);
    if (!isMatch)
      return setNotice({
        status: 'danger',
        message: describeInstrumentError(new InstrumentError('unsupportedUnits')),
      });
    if (sight.readings.distance !== null)
      void updateActiveProfile(store, 'totalStations', { isVerified: true });
    runAfterDismissal(() => acceptSight(sight));
  }

  const disabledReason =
    status === 'connected' ? null : t('No link to {name}', { name: profile.name });
  return (
    <>
      <Row>
        {isMeasuring ? (
          <>
            <Button
              label={t('Measuring…')}
              isExpanded
              disabledReason={t('Waiting for the instrument')}
              onPress={() => undefined}
            />
            <Button label={t('Cancel')} onPress={() => session.cancelMeasurement()} />
          </>
        ) : (
          <>
            <Button
              label={t('Measure')}
              icon={Crosshair}
              isExpanded
              disabledReason={disabledReason}
              onPress={() => measureSight(true)}
            />
            <Button
              label={t('Angles')}
              accessibilityLabel={t('Angles, without a distance')}
              disabledReason={disabledReason}
              onPress={() => measureSight(false)}
            />
          </>
        )}
        <IconButton
          label={t('Instrument link')}
          icon={Bluetooth}
          variant={disabledReason ? 'danger' : 'secondary'}
          onPress={onOpenSettings}
        />
      </Row>
      {disabledReason && <Badge status={CONNECTION_BADGES[status].status} label={disabledReason} />}
      {session.connection.getTransport()?.isSimulated && (
        <Badge status="warning" label={t('Simulated readings')} />
      )}
      {notice && <Notice {...notice} />}
      {unverifiedSight && (
        <VerificationSheet
          readings={unverifiedSight.readings}
          onAnswer={(isMatch) => answerVerification(unverifiedSight, isMatch)}
          onClose={() => setUnverifiedSight(null)}
        />
      )}
    </>
  );
}

/** Takes the readings of one pointing from the connected total station. */
export function MeasureControls({
  offersConnection,
  onReadings,
}: MeasureControlsProps): ReactElement {
  const totalStation = useTotalStation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {totalStation && (
        <MeasureButtons {...totalStation} onReadings={onReadings} onOpenSettings={openSheet} />
      )}
      {!totalStation && offersConnection && (
        <Button
          label={t('Connect instrument')}
          icon={Bluetooth}
          variant="plain"
          onPress={openSheet}
        />
      )}
      {isSheetOpen && <TotalStationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

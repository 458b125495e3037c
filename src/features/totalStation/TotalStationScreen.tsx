import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Telescope from 'lucide-react-native/icons/telescope';
import { type ReactElement, useState } from 'react';

import { formatLabel, getLabelId, t } from '@/core/message';
import { getSetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { LeaveGuard } from '@/features/autosave/LeaveGuard';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { LiveLayout } from '@/features/liveView/LiveLayout';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { getStationName } from '@/model/fieldBook';
import { isPlotted } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import { truncateText } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useKeypadTarget } from '@/ui/keypad/keypadStore';
import { Column, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { useIsWideLayout } from '@/ui/theme';

import { BookingForm } from './BookingForm';
import { LastPointing } from './LastPointing';
import { SetupGate } from './SetupGate';
import { SetupMap } from './SetupMap';
import { SetupSheet } from './SetupSheet';
import { SetupStatus } from './SetupStatus';
import { listSheetItems, TotalStationMenu } from './TotalStationMenu';
import { type Booking, useBooking } from './useBooking';
import { type FieldBookState, useFieldBook } from './useFieldBook';

function BookingBody({
  book,
  points,
  booking,
}: FieldBookState & { booking: Booking }): ReactElement {
  const records = book[book.length - 1];
  const { setup, pointings } = records;
  const reduction = getSetupReduction(records);
  const lastPointing = pointings.at(-1);
  const lastPoint = lastPointing && points.findById(lastPointing.pointId);
  const [isWide, hasKeypad] = [useIsWideLayout(), useKeypadTarget() !== null];
  // During a run of shots, the room above the keypad goes to the code bar.
  const isCompact =
    !isWide && hasKeypad && booking.role === 'shot' && lastPointing?.role === 'shot';
  const map = (
    <SetupMap
      station={reduction.ok ? reduction.value.station : null}
      target={lastPoint && isPlotted(lastPoint) ? { e: lastPoint.e, n: lastPoint.n } : null}
      marks={{
        station: { key: setup.stationPointId, label: getStationName(setup, points) },
        target: { key: lastPoint?.id ?? '', label: lastPoint?.name ?? '' },
      }}
    />
  );
  return (
    <LiveLayout
      view={map}
      isViewOptional
      statusBar={<SetupStatus records={records} points={points} showsFailuresOnly={isCompact} />}
    >
      {lastPointing && (
        <LastPointing
          pointing={lastPointing}
          points={points}
          hasUnsavedReadings={booking.hasUnsavedReadings || booking.hasUnsavedHeight}
          onRepeat={booking.selectTarget}
        />
      )}
      <BookingForm booking={booking} hasRoleChoice={reduction.ok && !isCompact} />
    </LiveLayout>
  );
}

interface BookingScreenProps {
  state: FieldBookState;
  menu: ReactElement;
  onNextSetup: () => void;
}

function BookingScreen({ state, menu, onNextSetup }: BookingScreenProps): ReactElement {
  const projectId = useCurrentProject().id;
  const format = useDisplayFormat();
  const booking = useBooking(state);
  const { book, points } = state;
  const { setup } = book[book.length - 1];
  const headerActions = (
    <>
      <IconButton
        label={t('Pointings of this setup')}
        icon={BookOpenText}
        onPress={() => router.navigate(getProjectRoute(projectId, `setup/${setup.id}`))}
      />
      {menu}
    </>
  );
  const actions = (
    <>
      <Button
        label={t('Next setup')}
        disabledReason={
          booking.hasUnsavedReadings ? t('Store the shot that you are typing first') : null
        }
        onPress={onNextSetup}
      />
      <Column isExpanded>
        <Button
          label={t('Store {name}', { name: truncateText(booking.name, 12) }).trim()}
          variant="primary"
          onPress={booking.storePointing}
        />
      </Column>
    </>
  );
  return (
    <Screen
      title={t('Station {name}', { name: getStationName(setup, points) })}
      subtitle={t('Instrument height {height}', {
        height: formatQuantity({ kind: 'length', value: setup.instrumentHeight }, format),
      })}
      headerActions={headerActions}
      actions={actions}
      isFullBleed
    >
      <BookingBody {...state} booking={booking} />
      <LeaveGuard
        isActive={booking.hasUnsavedReadings}
        canLeave={async () => false}
        message={t('The readings that you typed are not stored yet.')}
      />
    </Screen>
  );
}

function StartScreen({
  menu,
  onNewSetup,
}: {
  menu: ReactElement;
  onNewSetup: () => void;
}): ReactElement {
  const { id: projectId, name } = useCurrentProject();
  const actions = (
    <>
      <Button
        label={t('Import')}
        isExpanded
        onPress={() => router.navigate(getProjectRoute(projectId, 'import'))}
      />
      <Button label={t('Set up')} variant="primary" isExpanded onPress={onNewSetup} />
    </>
  );
  return (
    <Screen title={t('Total station')} subtitle={name} headerActions={menu} actions={actions}>
      <EmptyState
        icon={Telescope}
        title={t('No setup yet')}
        message={t('Set up, then book Hz, V and SD. Each shot becomes a point at once.')}
      />
      <Section title={t('Or work out one sheet')}>
        <Column gap="none">
          {listSheetItems(projectId).map(({ label, detail, icon, onPress }) => (
            <ListRow
              key={getLabelId(label)}
              title={formatLabel(label)}
              detail={formatLabel(detail)}
              icon={icon}
              onPress={onPress}
            />
          ))}
        </Column>
      </Section>
    </Screen>
  );
}

export function TotalStationScreen(): ReactElement {
  const query = useFieldBook();
  const [openSheet, setOpenSheet] = useState<'new' | 'next' | null>(null);
  const state = query.data;
  if (!state) return <QueryFallbackScreen query={query} />;
  const records = state.book.at(-1);
  const onNewSetup = (): void => setOpenSheet('new');
  const menu = <TotalStationMenu {...state} onNewSetup={onNewSetup} />;
  return (
    <>
      {records ? (
        <SetupGate records={records} headerActions={menu}>
          <BookingScreen
            key={records.setup.id}
            state={state}
            menu={menu}
            onNextSetup={() => setOpenSheet('next')}
          />
        </SetupGate>
      ) : (
        <StartScreen menu={menu} onNewSetup={onNewSetup} />
      )}
      {openSheet && (
        <SetupSheet {...state} isNext={openSheet === 'next'} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

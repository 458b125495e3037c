import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import Pyramid from 'lucide-react-native/icons/pyramid';
import Ruler from 'lucide-react-native/icons/ruler';
import Satellite from 'lucide-react-native/icons/satellite';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { type ReactElement, useState } from 'react';

import { createSetupDraft } from '@/application/fieldBook/createSetupDraft';
import { TOTAL_STATION_CALCULATORS } from '@/calculators/cogo';
import type { Fields } from '@/calculators/core/fields';
import { formatLabel, t } from '@/core/message';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { prepareDraft } from '@/features/forms/preparedDraft';
import { TotalStationSheet } from '@/features/instruments/totalStation/TotalStationSheet';
import { useCaptureSettingsWriter } from '@/features/measurement/useCaptureSettingsWriter';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { OptionSheet } from '@/features/tables/Question';
import type { ReadingOrder } from '@/model/captureSettings';
import type { Draft } from '@/model/draft';
import { createId } from '@/model/id';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';

import { READING_LABELS, READING_ORDERS } from './ReadingFields';
import { TapingSheet } from './TapingSheet';
import type { FieldBookState } from './useFieldBook';

/** Radiation, Free station and Set-out list, for a setup that is typed as one sheet. */
export function listSheetItems(
  projectId: string,
  createSheetDraft?: (fields: Fields) => Draft | null,
): MenuItem[] {
  return TOTAL_STATION_CALCULATORS.map(({ type, label, summary, fields }) => ({
    label,
    detail: summary,
    icon: getCalculatorIcon(type),
    onPress() {
      const [id, draft] = [createId(), createSheetDraft?.(fields)];
      if (draft) prepareDraft(id, draft);
      router.replace(getProjectRoute(projectId, `calculation/${id}?type=${type}`));
    },
  }));
}

interface TotalStationMenuProps extends FieldBookState {
  onNewSetup: () => void;
}

export function TotalStationMenu({
  book,
  points,
  onNewSetup,
}: TotalStationMenuProps): ReactElement {
  const { id: projectId, capture } = useCurrentProject();
  const format = useEntryFormat();
  const records = book.at(-1);
  const writeSettings = useCaptureSettingsWriter();
  const [openSheet, setOpenSheet] = useState<'link' | 'order' | 'tape' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openRoute = (path: ProjectPath): void => router.navigate(getProjectRoute(projectId, path));
  const currentOrder = capture.readingOrder ?? 'directionFirst';
  const describeOrder = (order: ReadingOrder): string =>
    READING_ORDERS[order].map((key) => formatLabel(READING_LABELS[key])).join(', ');
  const disabledReason = book.length > 0 ? null : t('Start a setup first');
  const items: MenuItem[] = [
    { label: t('New setup'), icon: Plus, onPress: onNewSetup },
    {
      label: t('Stake out'),
      icon: Navigation,
      disabledReason,
      onPress: async () =>
        (await writeSettings({ instrument: 'totalStation' })) && openRoute('stakeout'),
    },
    {
      label: t('Tape'),
      detail: t('A hidden point, or the faces of a building'),
      icon: Ruler,
      onPress: () => setOpenSheet('tape'),
    },
    { label: t('Field book'), icon: BookOpenText, onPress: () => openRoute('field-book') },
    {
      label: t('Close traverse'),
      icon: Waypoints,
      disabledReason,
      onPress: () => openRoute('traverse'),
    },
    {
      label: t('Instrument link'),
      detail: t('Measure over Bluetooth or a cable'),
      icon: Bluetooth,
      onPress: () => setOpenSheet('link'),
    },
    {
      label: t('Adjust network'),
      detail: t('Least squares of setups, level runs and GPS points'),
      icon: Pyramid,
      onPress: () => openRoute('network'),
    },
    {
      label: t('Order of readings'),
      detail: describeOrder(currentOrder),
      icon: ArrowLeftRight,
      onPress: () => setOpenSheet('order'),
    },
    {
      label: t('Measure with GPS'),
      icon: Satellite,
      onPress: async () =>
        (await writeSettings({ instrument: 'gnss' })) &&
        router.replace(getProjectRoute(projectId, 'capture')),
    },
    ...listSheetItems(
      projectId,
      records && ((fields) => createSetupDraft(fields, records, points, format)),
    ),
  ];
  const orderOptions = (Object.keys(READING_ORDERS) as ReadingOrder[]).map((readingOrder) => ({
    label: describeOrder(readingOrder),
    isSelected: readingOrder === currentOrder,
    onSelect: () => writeSettings({ readingOrder }),
  }));
  return (
    <>
      <MenuButton label={t('Total station menu')} title={t('Total station')} items={items} />
      {openSheet === 'order' && (
        <OptionSheet title={t('Order of readings')} options={orderOptions} onClose={closeSheet} />
      )}
      {openSheet === 'link' && <TotalStationSheet onClose={closeSheet} />}
      {openSheet === 'tape' && <TapingSheet points={points} onClose={closeSheet} />}
    </>
  );
}

import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calculator from 'lucide-react-native/icons/calculator';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import {
  canFollowLine,
  createPickDraft,
  listLineCorners,
  type PickPath,
} from '@/application/geometry/createPickDraft';
import {
  createPointPick,
  findSelectedLine,
  listSegmentEnds,
  type MapPick,
} from '@/application/geometry/mapPick';
import { canFollowSource } from '@/application/geometry/planPickStorage';
import { findCalculator } from '@/calculators/registry';
import { formatLabel, t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { isCodedLine } from '@/domain/fieldCodes/codedDrawing';
import { LineEditActions } from '@/features/codes/lines/LineEditActions';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { usePoints, useSettings } from '@/features/data';
import { prepareDraft } from '@/features/forms/preparedDraft';
import { usePickLinks } from '@/features/map/usePickLinks';
import { usePickStorage, useStakeOut } from '@/features/map/useStakeOut';
import { CalculatorChoiceSheet } from '@/features/points/CalculatorChoiceSheet';
import { PointNameSheet } from '@/features/points/PointNameSheet';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { useEnsureCurrent } from '@/features/updates/useEnsureCurrent';
import { suggestPointName } from '@/model/crew';
import { createId } from '@/model/id';
import { Button, IconButton } from '@/ui/Button';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { showToast } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import type { MapSelection } from './useMapSelection';

/** The bottom bar's buttons for a selection that is not empty. The first action has its own button. */
export function SelectionActions({ selection }: { selection: MapSelection }): ReactElement | null {
  const { picks, isArea, stalePointIds, setPicks } = selection;
  const projectId = useCurrentProject().id;
  const format = useEntryFormat();
  const { crew } = useSettings();
  const points = usePoints(projectId).data;
  const ensureCurrent = useEnsureCurrent();
  const storePicks = usePickStorage();
  const linkPicks = usePickLinks();
  const stakeOutPicks = useStakeOut();
  const [openSheet, setOpenSheet] = useState<'more' | 'store' | 'calculators' | null>(null);
  if (!points) return null;
  if (stalePointIds.length > 0)
    return (
      <Button
        label={t('Update')}
        variant="primary"
        isExpanded
        onPress={() => void ensureCurrent({ pointIds: stalePointIds })}
      />
    );

  const closeSheet = (): void => setOpenSheet(null);
  const openRoute = (path: ProjectPath): void => router.push(getProjectRoute(projectId, path));
  const line = isArea ? null : findSelectedLine(picks);
  const createPath = (cornerPicks: readonly MapPick[]): PickPath => ({
    corners: cornerPicks.map((pick) => ({ pick })),
    isClosed: isArea,
  });
  const getSidePath = (): PickPath =>
    line ? listLineCorners(line, points, false) : createPath(picks);
  const openCalculator = async (type: string, isWhole = true): Promise<void> => {
    const id = createId();
    const definition = requireValue(findCalculator(type), type);
    const path =
      line && canFollowLine(definition.fields)
        ? listLineCorners(line, points, isWhole)
        : createPath(await linkPicks(id, line ? listSegmentEnds(line, points) : picks));
    const draft = createPickDraft(definition, path, format, points);
    if (!draft)
      return showToast({ message: t('This line has too many corners for a calculation.') });
    prepareDraft(id, draft);
    openRoute(`calculation/${id}?type=${type}`);
  };

  const [pick] = picks;
  const isSingle = picks.length === 1 && !isArea;
  const calculation = isSingle && pick.figures.find(({ calculationType }) => calculationType);
  const offsetIcon = getCalculatorIcon('offset-line');
  const codedPath = line && isCodedLine(line.line) && line.line.path;
  const items = [
    isArea && { label: t('Remove last'), onPress: () => setPicks(picks.slice(0, -1), true) },
    line &&
      !line.alignment && {
        label: t('Offset'),
        icon: offsetIcon,
        onPress: () => openCalculator('offset-line'),
      },
    isSingle &&
      pick.point && {
        label: t('Edit'),
        icon: Pencil,
        onPress: () => openRoute(`point/${pick.key}`),
      },
    isSingle &&
      !pick.point && {
        label: t('Store point'),
        icon: MapPinPlus,
        onPress: () => setOpenSheet('store'),
      },
    !isArea &&
      !isSingle && {
        label: t('Reverse'),
        icon: ArrowLeftRight,
        onPress: () => setPicks([picks[1], pick]),
      },
    line &&
      !line.alignment &&
      line.line.vertices.length > 2 && {
        label: t('Offset this side only'),
        icon: offsetIcon,
        onPress: () => openCalculator('offset-line', false),
      },
    !isArea &&
      (!line || line.line.isClosed) && {
        label: t('Take an area'),
        detail: line ? t('Of this closed line') : t('Tap the other corners in order'),
        icon: getCalculatorIcon('area'),
        onPress: () => (line ? openCalculator('area') : setPicks(picks, true)),
      },
    !line?.alignment && {
      label: t('Send to a calculator'),
      icon: Calculator,
      onPress: () => setOpenSheet('calculators'),
    },
    calculation && {
      label: t('Open calculation'),
      detail: calculation.name,
      icon: FileText,
      onPress: () => openRoute(`calculation/${calculation.id}`),
    },
  ].flatMap((item): MenuItem[] => (item ? [item] : []));
  const otherItems = codedPath ? items : items.slice(1);

  return (
    <>
      {codedPath ? (
        <LineEditActions
          path={codedPath}
          name={line.name}
          position={pick}
          onEdit={() => setPicks([])}
        />
      ) : (
        <Button label={formatLabel(items[0].label)} isExpanded onPress={items[0].onPress} />
      )}
      {otherItems.length > 0 && (
        <IconButton
          label={t('More')}
          icon={Ellipsis}
          variant="secondary"
          onPress={() => setOpenSheet('more')}
        />
      )}
      {isArea ? (
        <Button
          label={t('Open in Area')}
          variant="primary"
          isExpanded
          disabledReason={picks.length < 3 ? t('Tap at least 3 corners') : null}
          onPress={() => openCalculator('area')}
        />
      ) : (
        <Button
          label={isSingle && !line ? t('Stake out') : t('Stake out line')}
          variant="primary"
          isExpanded
          onPress={() => void stakeOutPicks(picks)}
        />
      )}
      {openSheet === 'more' && (
        <MenuSheet title={t('Selection')} items={otherItems} onClose={closeSheet} />
      )}
      {openSheet === 'calculators' && (
        <CalculatorChoiceSheet
          pointCount={getSidePath().corners.length}
          canFill={(definition) =>
            createPickDraft(definition, getSidePath(), format, points) !== null
          }
          onSelect={(type) => void openCalculator(type, false)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'store' && (
        <PointNameSheet
          title={t('Store point')}
          initialLabel={{
            name: pick.line ? suggestPointName(points, crew) : pick.name,
            code: pick.code,
          }}
          recentCodes={[]}
          onSave={async (label) => {
            const storedPoints = await storePicks([{ ...pick, ...label }]);
            if (storedPoints) setPicks(storedPoints.map(createPointPick));
            return storedPoints !== null;
          }}
          onClose={closeSheet}
        >
          <Text variant="label">
            {canFollowSource(pick, points)
              ? t('The point follows corrections to what it is computed from.')
              : t('The point keeps these coordinates if the line changes later.')}
          </Text>
        </PointNameSheet>
      )}
    </>
  );
}

import { router } from 'expo-router';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';

import { createDraft } from '@/calculators/core/draft';
import { fillPoints } from '@/calculators/core/fillPoints';
import { t } from '@/core/message';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { usePoints } from '@/features/data';
import { useDeletion } from '@/features/updates/useDeletion';
import { createId } from '@/model/id';
import { createSnapshot, isPlotted, type SurveyPoint } from '@/model/point';
import { Button } from '@/ui/Button';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';

import { CalculatorChoiceSheet } from './CalculatorChoiceSheet';
import { PoleHeightSheet } from './PoleHeightSheet';
import { RecodeSheet } from './RecodeSheet';
import { listSelectedPoints, type Selection, setSelection } from './selection';
import { usePointsCsvExport } from './usePointsCsvExport';

function SendSheet({
  points,
  onClose,
}: {
  points: SurveyPoint[];
  onClose: () => void;
}): ReactElement {
  const projectId = useCurrentProject().id;
  const format = useEntryFormat();
  const snapshots = points.filter(isPlotted).map(createSnapshot);
  return (
    <CalculatorChoiceSheet
      pointCount={snapshots.length}
      canFill={({ fields }) => fillPoints(fields, createDraft(fields, format), snapshots) !== null}
      onSelect={(type) =>
        router.navigate(
          getProjectRoute(projectId, `calculation/${createId()}?type=${type}&points=selection`),
        )
      }
      onClose={onClose}
    />
  );
}

export function PointSelectionActions({ selection }: { selection: Selection }): ReactElement {
  const projectId = useCurrentProject().id;
  const pointList = usePoints(projectId).data;
  const deleteRecords = useDeletion();
  const exportCsv = usePointsCsvExport();
  const [sheet, setSheet] = useState<'more' | 'send' | 'code' | 'poleHeight' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const points = useMemo(() => listSelectedPoints(selection, pointList), [selection, pointList]);
  const subject = t('{count, plural, one {# point} other {# points}}', { count: points.length });
  const disabledReason = points.length === 0 ? t('Select points first') : null;

  const deletePoints = async (): Promise<void> => {
    if (await deleteRecords({ pointIds: points.map(({ id }) => id) }, { subject }))
      setSelection(null);
  };
  const menuItems: MenuItem[] = [
    { label: t('Export CSV'), icon: Share, onPress: () => exportCsv(points) },
    {
      label: t('Export in another format'),
      icon: Share,
      onPress: () => router.navigate(getProjectRoute(projectId, 'export?points=selection')),
    },
    {
      label: t('Change code'),
      detail: t('Keeps line commands and notes'),
      icon: Tags,
      onPress: () => setSheet('code'),
    },
    {
      label: t('Correct pole height'),
      icon: MoveVertical,
      disabledReason: points.some(({ observation }) => observation)
        ? null
        : t('Only for points captured with GPS'),
      onPress: () => setSheet('poleHeight'),
    },
    { label: t('Delete'), icon: Trash, isDestructive: true, onPress: deletePoints },
  ];

  return (
    <>
      <Button label={t('More')} disabledReason={disabledReason} onPress={() => setSheet('more')} />
      <Button
        label={t('Calculate with {subject}', { subject })}
        variant="primary"
        isExpanded
        disabledReason={disabledReason}
        onPress={() => setSheet('send')}
      />
      {sheet === 'more' && <MenuSheet title={subject} items={menuItems} onClose={closeSheet} />}
      {sheet === 'send' && <SendSheet points={points} onClose={closeSheet} />}
      {sheet === 'code' && <RecodeSheet points={points} onClose={closeSheet} />}
      {sheet === 'poleHeight' && <PoleHeightSheet points={points} onClose={closeSheet} />}
    </>
  );
}

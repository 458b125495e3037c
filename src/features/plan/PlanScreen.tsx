import { router, Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { usePoints } from '@/features/data';
import { isPlotted } from '@/model/point';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { useIsWideLayout } from '@/ui/theme';

import { PlanSelectionActions } from './PlanSelectionActions';
import { PlanView } from './PlanView';
import { createPointPick, isPick, type PlanTarget, updateSelection } from './scene/planTarget';
import { SelectionPanel } from './SelectionPanel';

/** `?pointId=` opens the plan with that point selected and centred. */
export function PlanScreen(): ReactElement {
  const project = useCurrentProject();
  const isWide = useIsWideLayout();
  const { pointId } = useLocalSearchParams<{ pointId?: string }>();
  const points = usePoints(project.id).data;
  const [tapped, setTapped] = useState<{ targets: PlanTarget[]; updatedAt: number } | null>(null);
  const { updatedAt } = project;
  const setSelection = (targets: PlanTarget[]): void => setTapped({ targets, updatedAt });

  // After an edit, a project point is read again. Any other target may have moved and is dropped.
  const selection = useMemo(() => {
    const pickPoint = (id: string): PlanTarget[] => {
      const point = points?.findById(id);
      return point && isPlotted(point) ? [createPointPick(point)] : [];
    };
    if (!tapped) return pointId ? pickPoint(pointId) : [];
    return tapped.targets.flatMap((target) => {
      if (isPick(target) && target.point) return pickPoint(target.point.id);
      return tapped.updatedAt === updatedAt ? [target] : [];
    });
  }, [tapped, pointId, points, updatedAt]);

  const hasSelection = selection.length > 0;
  return (
    <Screen
      title={t('Plan')}
      subtitle={hasSelection ? project.name : t('Tap a point, or two to measure')}
      actions={
        hasSelection && <PlanSelectionActions selection={selection} onChange={setSelection} />
      }
      isFullBleed
    >
      {/* From iOS 26 a swipe anywhere goes back, which would end every drag to the right. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View style={{ flex: 1, flexDirection: isWide ? 'row' : 'column' }}>
        <PlanView
          selection={selection}
          canPickLines
          onSelect={(target) => setSelection(updateSelection(selection, target))}
          emptyActions={
            <>
              <Button
                label={t('Capture a point')}
                variant="primary"
                onPress={() => router.push(getProjectRoute(project.id, 'capture'))}
              />
              <Button
                label={t('Import a file')}
                onPress={() => router.push(getProjectRoute(project.id, 'import'))}
              />
            </>
          }
        />
        {hasSelection && <SelectionPanel selection={selection} onClear={() => setSelection([])} />}
      </View>
    </Screen>
  );
}

import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/core/message';
import type { SectionPoint } from '@/domain/earthworks/crossSection';
import { type LineDesign, type StakeSolution } from '@/domain/stakeout/design';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { DrawingView } from '@/features/sketch/DrawingView';
import { layoutSketch } from '@/reports/drawing/layoutSketch';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { drawLiveSection } from './liveSectionSketch';

interface LiveSectionProps {
  design: LineDesign;
  solution: StakeSolution | null;
  ground: readonly SectionPoint[];
  /** Takes the place of the section on request, where there is no room for both. */
  dial?: ReactNode;
}

/** The cross-section of the road being staked. It fills its parent. */
export function LiveSection({ design, solution, ground, dial }: LiveSectionProps): ReactElement {
  const format = useDisplayFormat();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isDialChosen, setIsDialChosen] = useState(false);
  const isDialShown = isDialChosen && Boolean(dial);
  const drawing = useMemo(() => {
    const sketch = width > 0 && !isDialShown ? drawLiveSection(design, solution, ground) : null;
    return sketch && layoutSketch(sketch, { width, maxHeight: height, format });
  }, [design, solution, ground, width, height, format, isDialShown]);

  const section = drawing ? (
    <View accessible role="img" aria-label={t('Cross-section')} style={styles.figure}>
      <DrawingView drawing={drawing} background="background" />
    </View>
  ) : (
    <Text variant="label" align="center">
      {t('Walk to the road, or choose a chainage, to see its cross-section.')}
    </Text>
  );
  return (
    <View style={styles.frame}>
      <View style={styles.panel} onLayout={({ nativeEvent: { layout } }) => setSize(layout)}>
        {isDialShown ? dial : section}
      </View>
      {dial ? (
        <View style={isDialShown && styles.overlaidToggle}>
          <IconButton
            label={isDialShown ? t('Show cross-section') : t('Show arrow')}
            icon={isDialShown ? ChartSpline : Navigation}
            onPress={() => setIsDialChosen(!isDialShown)}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  panel: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  figure: { position: 'absolute' },
  // The dial leaves this corner empty, and needs the whole width.
  overlaidToggle: { position: 'absolute', top: 0, right: 0 },
});

import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { findSelectedLine } from '@/application/geometry/mapPick';
import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { formatQuantity } from '@/quantities/formatQuantity';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { createStyleHook, SPACING } from '@/ui/theme';

import { describeSelection, type LabelledQuantity } from './describeSelection';
import type { MapSelection } from './useMapSelection';

interface SelectionPanelProps {
  selection: MapSelection;
  /** Beside the map, and not under it. */
  isBeside: boolean;
}

/** The coordinates of one position, or the measurements of a line or area. */
export function SelectionPanel({ selection, isBeside }: SelectionPanelProps): ReactElement {
  const styles = useStyles();
  const format = useDisplayFormat();
  const grid = useProjectGrid(useCurrentProject().georeference);
  const { picks, isArea, stalePointIds } = selection;
  const { title, mainValues, otherValues, warning } = describeSelection(
    selection,
    format.axisOrder,
    grid,
  );
  const selectedLine = findSelectedLine(picks);
  const canMeasure = picks.length === 1 && !selectedLine;

  const renderValue = (quantity: LabelledQuantity, isMain: boolean): ReactElement => (
    <View key={quantity.label} accessible style={styles.value}>
      <Text variant="label">{quantity.label}</Text>
      <Text variant={isMain ? 'heading' : 'strong'} color={isMain ? 'accent' : 'text'} selectable>
        {formatQuantity(quantity, format)}
      </Text>
    </View>
  );

  return (
    <ScrollView
      tabIndex={0}
      style={isBeside ? styles.sidePanel : styles.panel}
      contentContainerStyle={styles.content}
    >
      <View role="status" aria-live="polite">
        <Row style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} numberOfLines={2}>
            {title}
          </Text>
          <IconButton
            label={t('Clear selection')}
            icon={X}
            onPress={() => selection.setPicks([])}
          />
        </Row>
        {stalePointIds.length > 0 ? (
          <Badge status="warning" label={t('Stale: update it to measure or stake it')} />
        ) : (
          <View style={styles.values}>
            {mainValues.map((quantity) => renderValue(quantity, true))}
            {otherValues.map((quantity) => renderValue(quantity, false))}
            {selectedLine?.line.attributes?.map(([name, value], index) => (
              <View key={index} accessible style={styles.value}>
                <Text variant="label">{name}</Text>
                <Text selectable>{value}</Text>
              </View>
            ))}
            {warning ? <Badge status="warning" label={warning} /> : null}
            {(isArea ? picks.length < 3 : canMeasure) && (
              <Text variant="label" style={styles.hint}>
                {isArea ? t('Tap the corners in order') : t('Tap a point or line to measure to it')}
              </Text>
            )}
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: { flexGrow: 0, maxHeight: '50%', borderTopWidth: 1, borderColor: colors.rule },
  sidePanel: {
    flexGrow: 0,
    width: 340,
    maxWidth: '45%',
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.md },
  header: { justifyContent: 'space-between' },
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  value: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.sm },
  hint: { flexGrow: 1, flexBasis: '50%', alignSelf: 'center' },
}));

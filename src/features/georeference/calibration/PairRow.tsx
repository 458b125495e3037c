import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { PairResidual } from '@/domain/geodesy/calibration/checkCalibration';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { CalibrationPair } from '@/model/georeference';
import { formatQuantity } from '@/quantities/formatQuantity';
import { orderAxes } from '@/quantities/units';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { createStyleHook, SPACING } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';

import { describeObservation } from '../labels';

interface PairRowProps {
  residual: PairResidual;
  onChange: (values: Partial<Pick<CalibrationPair, 'usesHorizontal' | 'usesVertical'>>) => void;
  onEdit: () => void;
  onRemove: () => void;
}

export function PairRow({ residual, onChange, onEdit, onRemove }: PairRowProps): ReactElement {
  const styles = useStyles();
  const format = useDisplayFormat();
  const { pair } = residual;
  const formatResidual = (label: string, value: number | null): string =>
    value === null ? '' : `${label}\u00a0${formatQuantity({ kind: 'length', value }, format)}`;
  const horizontalText = orderAxes(
    format.axisOrder,
    formatResidual('ΔE', residual.e),
    formatResidual('ΔN', residual.n),
  ).join('   ');
  return (
    <Column gap="xs" role="group" aria-label={pair.name} style={styles.row}>
      <Row gap="none">
        <Column gap="none" isExpanded>
          <Text variant="strong">{pair.name}</Text>
          <Text variant="label">{describeObservation(pair.observation, format)}</Text>
        </Column>
        <IconButton label={t('Edit {name}', { name: pair.name })} icon={Pencil} onPress={onEdit} />
        <IconButton
          label={t('Remove {name}', { name: pair.name })}
          icon={Trash}
          onPress={onRemove}
        />
      </Row>
      {pair.e !== null && (
        <Toggle
          label={t('Use for position')}
          accessibilityLabel={t('{name}: Use for position', { name: pair.name })}
          hint={horizontalText.trim()}
          value={pair.usesHorizontal}
          onChange={(usesHorizontal) => onChange({ usesHorizontal })}
        />
      )}
      {residual.isHorizontalOutlier && (
        <Badge status="warning" label={t('Large position residual')} />
      )}
      {residual.z !== null && (
        <Toggle
          label={t('Use for height')}
          accessibilityLabel={t('{name}: Use for height', { name: pair.name })}
          hint={formatResidual('ΔElev', residual.z)}
          value={pair.usesVertical}
          onChange={(usesVertical) => onChange({ usesVertical })}
        />
      )}
      {residual.isVerticalOutlier && <Badge status="warning" label={t('Large height residual')} />}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.rule },
}));

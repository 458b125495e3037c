import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BLANK_POINT } from '@/calculators/core/draft';
import { setCoordinateText } from '@/calculators/core/editDraft';
import type { PointField } from '@/calculators/core/fields';
import {
  listCoordinateParts,
  POINT_PART_LABELS,
  type PointPart,
} from '@/calculators/core/tableSlots';
import { formatLabel, t } from '@/core/message';
import type { PointValue } from '@/model/draft';
import { MAX_POINT_NAME_LENGTH } from '@/model/point';
import { Button, HeaderButton } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { Text } from '@/ui/Text';
import { TARGET_SIZE } from '@/ui/theme';

import type { ErrorTree } from '../editor/errorTree';
import { CellTextField } from './CellTextField';
import { useInputEnvironment } from './inputContext';
import { PointValuePicker } from './PointValuePicker';
import {
  AXIS_PAIR_WIDTH,
  getSlotStyle,
  getSlotWidth,
  NAME_AND_BUTTON_WIDTH,
  SLOT_GAP,
} from './slotLayout';

interface PointInputProps {
  field: PointField;
  accessibilityLabel: string;
  /** In a table with a header row, only the cells are shown. */
  isLabelHidden?: boolean;
  hint?: string;
  value: PointValue;
  errors: ErrorTree | undefined;
  onChange: (value: PointValue) => void;
  onFocusChange?: (isFocused: boolean, part: PointPart) => void;
}

/** Typed coordinates, or a project point: by its name, from the list or on the plan. */
export function PointInput({
  field,
  accessibilityLabel,
  isLabelHidden,
  hint,
  value,
  errors,
  onChange,
  onFocusChange,
}: PointInputProps): ReactElement {
  const { entryFormat, displayFormat, canChoosePoints, findPointValue, isLinkBroken } =
    useInputEnvironment();
  const { fontScale } = useWindowDimensions();
  const [isPicking, setIsPicking] = useState(false);
  const [isNameEdited, setIsNameEdited] = useState(false);

  // A name links only where no typed coordinate would be replaced.
  const changeName = (name: string): void => {
    const hasTypedCoordinates = !value.link && (value.e + value.n + value.z).trim() !== '';
    setIsNameEdited(true);
    onChange({ ...(hasTypedCoordinates ? value : (findPointValue(name) ?? BLANK_POINT)), name });
  };
  const namedPoint = isNameEdited && !value.link && findPointValue(value.name);

  const renderPart = (part: PointPart): ReactElement => {
    const label = formatLabel(POINT_PART_LABELS[part]);
    const props = {
      label,
      accessibilityLabel: `${accessibilityLabel} ${label}`,
      isLabelHidden,
      isTinted:
        value.link !== null &&
        !value.isDetached &&
        (part !== 'z' || (value.link.z !== null && !value.hasOwnElevation)),
      value: value[part],
      error: errors?.children?.[part]?.message,
      onFocusChange: (isFocused: boolean) => onFocusChange?.(isFocused, part),
    };
    return (
      <View key={part} style={getSlotStyle(getSlotWidth(field, part), fontScale)}>
        {part === 'name' ? (
          <CellTextField
            {...props}
            isLabelHidden
            placeholder={isLabelHidden ? undefined : label}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_POINT_NAME_LENGTH}
            onChangeText={changeName}
          />
        ) : (
          <NumberField
            {...props}
            isOptimistic
            kind="length"
            format={entryFormat}
            onChangeText={(text) => onChange(setCoordinateText(value, part, text))}
          />
        )}
      </View>
    );
  };

  const [firstAxis, secondAxis, elevation] = listCoordinateParts(
    field,
    displayFormat.axisOrder,
  ).map(renderPart);

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Row isWrapping>
          <Text variant="strong" style={styles.title}>
            {formatLabel(field.label)}
          </Text>
          <Row style={getSlotStyle(NAME_AND_BUTTON_WIDTH, fontScale)}>
            {renderPart('name')}
            {canChoosePoints && (
              <HeaderButton
                label={t('Choose')}
                accessibilityLabel={t('Choose {accessibilityLabel}', { accessibilityLabel })}
                icon={MapPin}
                onPress={() => setIsPicking(true)}
              />
            )}
          </Row>
        </Row>
      )}
      <View style={styles.parts}>
        {isLabelHidden ? (
          [renderPart('name'), firstAxis, secondAxis]
        ) : (
          // The two coordinates wrap as one, so that they stay side by side on a narrow screen.
          <View style={[styles.parts, getSlotStyle(AXIS_PAIR_WIDTH, fontScale)]}>
            {firstAxis}
            {secondAxis}
          </View>
        )}
        {elevation}
      </View>
      {errors?.message && <FieldError message={errors.message} />}
      {value.isDetached && (
        <Text variant="label">
          {t('Fixed at the earlier coordinates of {name}', { name: value.name })}
        </Text>
      )}
      {value.link && !value.isDetached && isLinkBroken(value.link.pointId) && (
        <Row isWrapping>
          <Badge
            status="warning"
            label={t('{name} is no longer available', { name: value.link.name })}
          />
          <Button
            label={t('Keep its coordinates')}
            onPress={() => onChange({ ...value, isDetached: true })}
          />
        </Row>
      )}
      {namedPoint && (
        <Button
          label={t('Use project point {name}', { name: namedPoint.name })}
          onPress={() => onChange(namedPoint)}
        />
      )}
      {hint && <Text variant="label">{hint}</Text>}
      {isPicking && (
        <PointValuePicker
          title={accessibilityLabel}
          mode="single"
          onPick={([point]) => onChange(point)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { minWidth: TARGET_SIZE },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SLOT_GAP },
});

import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type MarkChoices, readMarkChoices } from '@/application/buildings/readMarkChoices';
import { t } from '@/core/message';
import { areCoincident } from '@/domain/geometry/coincidence';
import { useStore } from '@/features/data';
import { MapPicker } from '@/features/map/MapPicker';
import { HeaderButton } from '@/ui/Button';
import { closeKeypad } from '@/ui/keypad/keypadStore';
import { Column, Row } from '@/ui/layout';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showToast } from '@/ui/overlay/toast';

import { useInputEnvironment } from '../inputs/inputContext';

interface BuildingMarkInputProps {
  /** The name of the field that it fills. */
  accessibilityLabel: string;
  isLabelHidden?: boolean;
  onChange: (markText: string) => void;
  /** The text field. */
  children: ReactNode;
}

/** In dp. The button is level with the text, under the label of the field. */
const LABEL_HEIGHT = 24;

/** A mark that is typed, or tapped on the building as it is drawn. */
export function BuildingMarkInput({
  accessibilityLabel,
  isLabelHidden,
  onChange,
  children,
}: BuildingMarkInputProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const store = useStore();
  const { getDraft } = useInputEnvironment();
  const [choices, setChoices] = useState<MarkChoices | null>(null);

  async function openPicker(): Promise<void> {
    closeKeypad();
    const outcome = await runWithProgress(t('Calculating'), (jobOptions) =>
      readMarkChoices(store, getDraft(), jobOptions),
    );
    if (outcome?.ok) setChoices(outcome.value);
    else if (outcome) showToast({ message: t('Finish the outline, grid or drawing above first.') });
  }

  return (
    <Row style={styles.row}>
      <Column isExpanded>{children}</Column>
      <View style={{ marginTop: isLabelHidden ? 0 : LABEL_HEIGHT * fontScale }}>
        <HeaderButton
          label={t('Choose')}
          accessibilityLabel={t('Choose {accessibilityLabel}', { accessibilityLabel })}
          icon={MapPin}

          onPress={openPicker}
        />
      </View>
      {choices && (
        <MapPicker
          title={accessibilityLabel}
          mode="single"
          geometry={choices.geometry}
          convertPick={(pick) => {
            const mark = choices.findMark(pick);
            return {
              ...pick,
              ...mark,
              snap: areCoincident(mark, pick) ? pick.snap : 'point',
              line: undefined,
            };
          }}
          onPick={([{ name }]) => onChange(name)}
          onClose={() => setChoices(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });

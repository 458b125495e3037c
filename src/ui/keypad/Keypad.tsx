import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Calculator from 'lucide-react-native/icons/calculator';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactElement, type SyntheticEvent, useState } from 'react';
import { View } from 'react-native';

import { formatLabel, type Label, msg, t } from '@/core/message';
import { isAngleKind } from '@/quantities/parseEntry';
import { useServices } from '@/services/services';

import { IconButton } from '../Button';
import { Row } from '../layout';
import { readClipboard } from '../readClipboard';
import { Text } from '../Text';
import { createStyleHook, MAX_NUMERAL_FONT_SCALE, SPACING } from '../theme';
import {
  applyKey,
  type CharacterKey,
  type EditKey,
  insertText,
  OPERATOR_GLYPHS,
  type OperatorKey,
  type QuadrantKey,
} from './applyKey';
import { Key } from './Key';
import { useKeypadStore, useKeypadTarget } from './keypadStore';

const DIGIT_ROWS: CharacterKey[][] = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
];
const QUADRANT_ROWS: QuadrantKey[][] = [
  ['NW', 'NE'],
  ['SW', 'SE'],
];
const OPERATOR_KEYS: [OperatorKey, Label][] = [
  ['add', msg('Add')],
  ['subtract', msg('Subtract')],
  ['multiply', msg('Multiply')],
  ['divide', msg('Divide')],
];
/** Five keys of 56 dp, four gaps and the padding fill a 320 dp screen. */
const KEY_GAP = 6;

/** In a browser, the default action of a press would move focus out of the field. */
const KEEP_FOCUS_PROPS = { onMouseDown: (event: SyntheticEvent) => event.preventDefault() };

function KeypadPreview(): ReactElement {
  const styles = useStyles();
  const { label, previewText } = useKeypadStore();
  return (
    <>
      <Text
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}>
        {previewText}
      </Text>
    </>
  );
}

/** The field keypad of the enclosing screen or sheet. It shows while a numeric field has focus. */
export const Keypad = memo(function Keypad(): ReactElement | null {
  const styles = useStyles();
  const { clipboard, decimalSeparator } = useServices();
  const target = useKeypadTarget();
  const [hasOperators, setHasOperators] = useState(false);
  if (!target) return null;

  const isLength = target.kind === 'length' || target.kind === 'chainage';
  const pressKey = (key: EditKey): void => target.editText((state) => applyKey(state, key));
  const pasteText = async (): Promise<void> => {
    const text = await readClipboard(clipboard);
    if (text && !target.divertPaste(text))
      target.editText((state) => insertText(state, text.trim()));
  };
  const renderRow = (keys: EditKey[], variant?: 'digit'): ReactElement => (
    <View key={keys[0]} style={styles.keyRow}>
      {keys.map((key) => (
        <Key key={key} label={key} variant={variant} onPress={() => pressKey(key)} />
      ))}
    </View>
  );

  return (
    <View
      role="group"
      aria-label={t('Keypad')}
      style={styles.keypad}
      onLayout={target.revealField}
      {...KEEP_FOCUS_PROPS}
    >
      {/* The row opens above its button, so that no key moves under the finger. */}
      {hasOperators && (
        <View style={[styles.content, styles.keyRow, styles.operatorKeys]}>
          {OPERATOR_KEYS.map(([key, label]) => (
            <Key
              key={key}
              label={formatLabel(label)}
              glyph={OPERATOR_GLYPHS[key]}
              variant="digit"
              onPress={() => pressKey(key)}
            />
          ))}
          <Key
            label={t('Brackets')}
            glyph="( )"
            variant="digit"
            onPress={() => pressKey('bracket')}
          />
        </View>
      )}
      <Row gap="xs" style={styles.content}>
        <KeypadPreview />
        <IconButton
          label={hasOperators ? t('Hide arithmetic keys') : t('Show arithmetic keys')}
          icon={Calculator}
          variant={hasOperators ? 'secondary' : undefined}
          onPress={() => setHasOperators(!hasOperators)}
        />
        <IconButton label={t('Hide keypad')} icon={ChevronDown} onPress={target.blurField} />
      </Row>
      <View style={[styles.content, styles.keyRow]}>
        <View style={styles.digitKeys}>
          {DIGIT_ROWS.map((keys) => renderRow(keys, 'digit'))}
          <View style={styles.keyRow}>
            <Key
              label={t('Change sign')}
              glyph="±"
              variant="digit"
              onPress={() => pressKey('sign')}
            />
            <Key label="0" variant="digit" onPress={() => pressKey('0')} />
            <Key
              label={t('Decimal point')}
              glyph={decimalSeparator}
              variant="digit"
              onPress={() => pressKey(decimalSeparator)}
            />
          </View>
        </View>
        <View style={styles.functionKeys}>
          {target.kind === 'bearing' ? (
            QUADRANT_ROWS.map((keys) => renderRow(keys))
          ) : (
            <>
              <View style={styles.keyRow}>
                <Key label={t('Paste')} onPress={pasteText} />
                {isLength && <Key label={t('ft in')} onPress={() => pressKey('feetInches')} />}
              </View>
              <View style={styles.keyRow}>
                <Key label={t('Clear')} onPress={() => pressKey('clear')} />
                {isLength && <Key label={'½"'} onPress={() => pressKey('fraction')} />}
              </View>
            </>
          )}
          <View style={styles.keyRow}>
            {isAngleKind(target.kind) && (
              <Key
                label={t('Degrees, minutes, seconds')}
                glyph={`° ' "`}
                onPress={() => pressKey('symbol')}
              />
            )}
            {(target.kind === 'length' || target.kind === 'area') && (
              <Key
                label={t('Unit')}
                onPress={() => pressKey(target.kind === 'area' ? 'areaUnit' : 'lengthUnit')}
              />
            )}
            {target.kind === 'chainage' && (
              <Key label={t('Plus')} glyph="+" onPress={() => pressKey('+')} />
            )}
            <Key label={t('Backspace')} icon={Delete} onPress={() => pressKey('backspace')} />
          </View>
          <View style={styles.keyRow}>
            <Key
              label={t('Previous')}
              icon={ArrowLeft}
              onPress={() => target.moveFocus('previous')}
            />
            <Key
              label={t('Next')}
              icon={ArrowRight}
              variant="primary"
              onPress={() => target.moveFocus('next')}
            />
          </View>
        </View>
      </View>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  keypad: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  content: { width: '100%', maxWidth: 520 },
  label: { flex: 1, paddingLeft: SPACING.sm },
  keyRow: { flexDirection: 'row', gap: KEY_GAP },
  operatorKeys: { paddingTop: SPACING.sm },
  digitKeys: { flexGrow: 3, flexBasis: 2 * KEY_GAP, gap: KEY_GAP },
  functionKeys: { flexGrow: 2, flexBasis: KEY_GAP, gap: KEY_GAP },
}));

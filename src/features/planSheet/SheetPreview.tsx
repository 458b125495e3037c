import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { t } from '@/core/message';
import { clampValue } from '@/core/numbers';
import { type ScreenPoint, type Size } from '@/domain/labels/screenPlane';
import { GestureSurface } from '@/features/map/GestureSurface';
import { SvgGraphics } from '@/features/sketch/DrawingView';
import { PRINT_PALETTE } from '@/reports/drawing/styles';
import { type PlanSheet, type PlanSheets } from '@/reports/plan/layoutPlanSheets';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyleHook, SPACING } from '@/ui/theme';

interface SheetPreviewProps {
  sheets: PlanSheets;
  sheet: PlanSheet;
  sheetIndex: number;
  onChangeSheet: (sheetIndex: number) => void;
}

/** `x` and `y` are the fractions of the sheet that are at the middle of the preview. */
type Camera = ScreenPoint & { zoom: number };

const WHOLE_SHEET: Camera = { x: 0.5, y: 0.5, zoom: 1 };
const MAX_ZOOM = 32;

/** The sheet as it prints, on white in either theme, with pan and zoom. */
export function SheetPreview({
  sheets,
  sheet,
  sheetIndex,
  onChangeSheet,
}: SheetPreviewProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const [camera, setCamera] = useState(WHOLE_SHEET);
  const { sheetCount, scaleText } = sheets;
  const { width, height } = size ?? sheet;
  const fitScale = Math.min(
    (width - SPACING.lg) / sheet.width,
    (height - SPACING.lg) / sheet.height,
  );
  const scale = fitScale * camera.zoom;
  const moveCamera = (
    shift: ScreenPoint,
    factor: number,
    focus = { x: width / 2, y: height / 2 },
  ): void =>
    setCamera((last) => {
      const zoom = clampValue(last.zoom * factor, 1, MAX_ZOOM);
      const moveAxis = (axis: 'x' | 'y', viewLength: number, sheetLength: number): number => {
        const offset = focus[axis] - viewLength / 2;
        const change =
          ((offset - shift[axis]) / last.zoom - offset / zoom) / fitScale / sheetLength;
        return clampValue(last[axis] + change, 0.5 / zoom, 1 - 0.5 / zoom);
      };
      return { x: moveAxis('x', width, sheet.width), y: moveAxis('y', height, sheet.height), zoom };
    });
  const viewBox = [
    camera.x * sheet.width - width / scale / 2,
    camera.y * sheet.height - height / scale / 2,
    width / scale,
    height / scale,
  ];
  const summary = t('{sheetCount, plural, one {{scaleText}} other {{scaleText} · {number} of #}}', {
    scaleText,
    sheetCount,
    number: sheetIndex + 1,
  });
  return (
    <Column gap="none" isExpanded>
      <View
        style={styles.backdrop}
        onLayout={({ nativeEvent: { layout } }) => layout.height > SPACING.lg && setSize(layout)}
      >
        {size && (
          <Svg
            testID="plan-sheet"
            width={width}
            height={height}
            viewBox={viewBox.join(' ')}
            style={styles.drawing}
          >
            <Rect width={sheet.width} height={sheet.height} fill={PRINT_PALETTE.background} />
            <SvgGraphics paths={sheet.paths} texts={sheet.texts} palette={PRINT_PALETTE} />
          </Svg>
        )}
        <GestureSurface
          label={t('Preview of {title} at {summary}', { title: sheets.title, summary })}
          onMove={moveCamera}
          onTap={(position) => moveCamera({ x: 0, y: 0 }, 2, position)}
        />
      </View>
      <Row gap="none" style={styles.bar}>
        <Column isExpanded>
          <Text variant="strongLabel">{summary}</Text>
        </Column>
        {sheetCount > 1 && (
          <>
            <IconButton
              label={t('Previous sheet')}
              icon={ChevronLeft}
              onPress={() => onChangeSheet((sheetIndex + sheetCount - 1) % sheetCount)}
            />
            <IconButton
              label={t('Next sheet')}
              icon={ChevronRight}
              onPress={() => onChangeSheet((sheetIndex + 1) % sheetCount)}
            />
          </>
        )}
        <IconButton
          label={t('Zoom in')}
          icon={Plus}
          onPress={() => moveCamera({ x: 0, y: 0 }, 2)}
        />
        <IconButton
          label={t('Zoom out')}
          icon={Minus}
          onPress={() => moveCamera({ x: 0, y: 0 }, 0.5)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.rule },
  drawing: { position: 'absolute' },
  bar: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));

import { type ReactElement, useState } from 'react';

import { msg, t } from '@/core/message';
import { useEntryFormat } from '@/features/currentProject/currentProject';
import { SHEET_PAPER_IDS, SHEET_PAPERS, type SheetOptions } from '@/model/planSheet';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import { formatScale } from '@/reports/drawing/printScale';
import { Choice } from '@/ui/Choice';
import { NumberField } from '@/ui/NumberField';

export interface SheetOptionsProps {
  options: SheetOptions;
  onChange: (changes: Partial<SheetOptions>) => void;
}

const METRIC_SCALES = [50, 100, 200, 250, 500, 750, 1000, 1250, 2000, 2500, 5000];
const FOOT_SCALES = [10, 20, 30, 40, 50, 60, 100, 200, 400].map((feet) => feet * 12);
/** The value of the choice that stands for no chosen scale. */
const FITTED_SCALE = 0;
const PAPER_OPTIONS = SHEET_PAPER_IDS.map((value) => ({ value, label: SHEET_PAPERS[value].name }));
const ORIENTATION_OPTIONS = [
  { value: 'landscape', label: msg('Landscape') },
  { value: 'portrait', label: msg('Portrait') },
] as const;

export function SheetLayoutOptions({
  options,
  onChange,
  omittedCount,
}: SheetOptionsProps & { omittedCount: number }): ReactElement {
  const format = useEntryFormat();
  const { scaleDenominator, upBearing } = options;
  const [bearingText, setBearingText] = useState(
    upBearing === null ? '' : formatEntry(upBearing, 'bearing', format),
  );
  const scales = new Set(
    [...(format.lengthUnit === 'm' ? METRIC_SCALES : FOOT_SCALES), scaleDenominator ?? []].flat(),
  );
  const changeBearing = (text: string): void => {
    setBearingText(text);
    const parseResult = parseEntry(text, 'bearing', format);
    if (parseResult.ok) onChange({ upBearing: parseResult.value });
    else if (parseResult.code === 'blank') onChange({ upBearing: null });
  };
  return (
    <>
      <Choice
        label={t('Paper')}
        options={PAPER_OPTIONS}
        value={options.paper}
        onChange={(paper) => onChange({ paper })}
      />
      <Choice
        label={t('Orientation')}
        isLabelHidden
        options={ORIENTATION_OPTIONS}
        value={options.orientation}
        onChange={(orientation) => onChange({ orientation })}
      />
      <Choice
        label={t('Scale')}
        hint={t(
          '{omittedCount, plural, =0 {} one {# label has no room at this scale. } other {# labels have no room at this scale. }}A site that does not fit continues on further sheets.',
          { omittedCount },
        )}
        options={[
          { value: FITTED_SCALE, label: t('Fit one sheet') },
          ...Array.from(scales, (value) => ({
            value,
            label: formatScale(value, format.lengthUnit),
          })),
        ]}
        value={scaleDenominator ?? FITTED_SCALE}
        onChange={(value) => onChange({ scaleDenominator: value === FITTED_SCALE ? null : value })}
      />
      <NumberField
        label={t('Bearing up the sheet')}
        hint={t('0 puts north up. Leave blank for the best fit')}
        kind="bearing"
        format={format}
        value={bearingText}
        onChangeText={changeBearing}
      />
    </>
  );
}

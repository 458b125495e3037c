import { type ReactElement, useState } from 'react';
import * as z from 'zod/mini';

import { listLayerOptions, listStringOptions } from '@/calculators/roads/alignmentFields';
import { formatLabel, msg, t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import type { StakeLine } from '@/domain/stakeout/stakeLine';
import { useNumberForm } from '@/features/forms/useNumberForm';
import type { RoadDesign } from '@/model/datasets/road';
import { roadLinkSchema } from '@/model/stakedPeg';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';

import { ChainageField, validateChainage } from '../ChainageField';
import { DepthField } from '../DepthField';

export const roadPegSettingsSchema = z.extend(z.omit(roadLinkSchema, { catchPointId: true }), {
  /** By part, because each measures its offset from a different origin. */
  offsets: z.record(roadLinkSchema.shape.part, z.number()),
  /** Metres between pegs. */
  interval: z.number().check(z.positive()),
  depth: z.number(),
});
export type RoadPegSettings = z.infer<typeof roadPegSettingsSchema>;

interface RoadPegSheetProps {
  road: RoadDesign;
  line: StakeLine;
  chainage: number | null;
  settings: RoadPegSettings;
  onApply: (chainage: number | null, settings: RoadPegSettings) => void;
  onClose: () => void;
}

const SIDE_OPTIONS = [
  { value: 'left', label: msg('Left') },
  { value: 'right', label: msg('Right') },
] as const;
const EARTHWORK_OPTIONS = [
  { value: 'automatic', label: msg('By the ground') },
  { value: 'cut', label: msg('Cut') },
  { value: 'fill', label: msg('Fill') },
] as const;
const PART_OPTIONS = [
  { value: 'centreline', label: msg('Centreline') },
  { value: 'string', label: msg('String') },
  { value: 'batter', label: msg('Slope stake') },
] as const;
const OFFSET_HINTS = {
  centreline: msg('Right is positive, left is negative.'),
  string: msg("Outwards from the string. The cut or fill is to the string's level."),
  batter: msg('Of the offset stake, beyond the catch point. Blank for none.'),
};

export function RoadPegSheet({
  road,
  line,
  chainage,
  settings,
  onApply,
  onClose,
}: RoadPegSheetProps): ReactElement {
  const [choices, setChoices] = useState(settings);
  const changeChoices = (change: Partial<RoadPegSettings>): void =>
    setChoices({ ...choices, ...change });
  const { part } = choices;
  const createLengthRule = (
    value: number,
  ): { kind: 'length'; isOptional: true; initialValue: number | null } => ({
    kind: 'length',
    isOptional: true,
    initialValue: value || null,
  });
  const form = useNumberForm({
    chainage: {
      kind: 'chainage',
      isOptional: true,
      initialValue: chainage,
      validateValue: (value: number) => validateChainage(line, value),
    },
    centreline: createLengthRule(settings.offsets.centreline),
    string: createLengthRule(settings.offsets.string),
    batter: { ...createLengthRule(settings.offsets.batter), sign: 'nonNegative' },
    interval: { kind: 'length', sign: 'positive', initialValue: settings.interval },
    depth: createLengthRule(settings.depth),
    slope: { kind: 'number', sign: 'nonNegative', isOptional: true, initialValue: settings.slope },
  });

  function applySettings(): void {
    if (!form.validateFields(['chainage', part, 'interval', part === 'batter' ? 'slope' : 'depth']))
      return;
    const { values } = form;
    onClose();
    onApply(values.chainage, {
      ...choices,
      offsets: { ...settings.offsets, [part]: values[part] ?? 0 },
      interval: requireValue(values.interval, 'interval'),
      depth: values.depth ?? 0,
      slope: values.slope,
    });
  }

  const action = <Button label={t('Apply')} variant="primary" isExpanded onPress={applySettings} />;
  return (
    <Sheet title={t('What to stake')} actions={action} onClose={onClose}>
      <Choice
        label={t('Part of the road')}
        isLabelHidden
        options={PART_OPTIONS.filter(({ value }) => value !== 'string' || road.strings.length > 0)}
        value={part}
        onChange={(value) => changeChoices({ part: value })}
      />
      {part === 'string' && (
        <Choice
          label={t('String')}
          options={listStringOptions(road)}
          value={choices.stringId}
          onChange={(stringId) => changeChoices({ stringId })}
        />
      )}
      {part !== 'centreline' && (
        <Choice
          label={t('Side')}
          options={SIDE_OPTIONS}
          value={choices.side}
          onChange={(side) => changeChoices({ side })}
        />
      )}
      <ChainageField form={form} line={line} />
      <NumberField
        key={part}
        {...form.getFieldProps(part)}
        label={t('Offset')}
        hint={formatLabel(OFFSET_HINTS[part])}
      />
      <NumberField {...form.getFieldProps('interval')} label={t('Peg interval')} />
      {part === 'batter' ? (
        <>
          <Choice
            label={t('Batter')}
            options={EARTHWORK_OPTIONS}
            value={choices.earthwork ?? 'automatic'}
            onChange={(value) => changeChoices({ earthwork: value === 'automatic' ? null : value })}
          />
          <NumberField
            {...form.getFieldProps('slope')}
            label={t('Slope, 1 in')}
            hint={t("Blank uses the template's slopes.")}
          />
        </>
      ) : (
        <>
          {road.layers.length > 0 && (
            <Choice
              label={t('Template level')}
              options={listLayerOptions(road)}
              value={choices.layerId ?? ''}
              onChange={(layerId) => changeChoices({ layerId: layerId || null })}
            />
          )}
          <DepthField form={form} />
        </>
      )}
    </Sheet>
  );
}

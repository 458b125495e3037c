import { type ReactElement, useState } from 'react';
import * as z from 'zod/mini';

import { t } from '@/core/message';
import type { StakeLine } from '@/domain/stakeout/stakeLine';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { DISTANCE_BASIS_OPTIONS } from '@/features/forms/options';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { lineDesignLinkSchema } from '@/model/stakedPeg';
import { formatValue } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Disclosure } from '@/ui/Disclosure';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';

import { ChainageField, validateChainage } from './ChainageField';
import { DepthField } from './DepthField';

export const pegSettingsSchema = z.extend(
  z.pick(lineDesignLinkSchema, { offset: true, crossfall: true, edgeOffset: true, depth: true }),
  {
    /** Metres between pegs. */
    interval: z.number().check(z.positive()),
    basis: z.enum(['ground', 'grid']),
  },
);
export type PegSettings = z.infer<typeof pegSettingsSchema>;

const LEVEL_KEYS = ['crossfall', 'edgeOffset', 'depth'] as const;

interface PegSheetProps {
  line: StakeLine;
  chainage: number | null;
  settings: PegSettings;
  /** Grid distance ÷ ground distance; null offers no choice between the two. */
  combinedFactor: number | null;
  /** A null `chainage` guides to the nearest position on the line. */
  onApply: (chainage: number | null, settings: PegSettings) => void;
  onClose: () => void;
}

export function PegSheet({
  line,
  chainage,
  settings,
  combinedFactor,
  onApply,
  onClose,
}: PegSheetProps): ReactElement {
  const format = useDisplayFormat();
  const [basis, setBasis] = useState(settings.basis);

  const form = useNumberForm(
    {
      chainage: {
        kind: 'chainage',
        isOptional: true,
        initialValue: chainage,
        validateValue: (value: number) => validateChainage(line, value),
      },
      offset: { kind: 'length', isOptional: true, initialValue: settings.offset || null },
      interval: { kind: 'length', sign: 'positive', initialValue: settings.interval },
      crossfall: { kind: 'percent', isOptional: true, initialValue: settings.crossfall || null },
      edgeOffset: {
        kind: 'length',
        sign: 'positive',
        isOptional: true,
        initialValue: settings.edgeOffset,
      },
      depth: { kind: 'length', isOptional: true, initialValue: settings.depth || null },
    },
    (values) => {
      onClose();
      onApply(values.chainage, {
        offset: values.offset ?? 0,
        interval: values.interval,
        crossfall: values.crossfall ?? 0,
        edgeOffset: values.edgeOffset,
        depth: values.depth ?? 0,
        basis,
      });
    },
  );
  const action = (
    <Button label={t('Apply')} variant="primary" isExpanded onPress={form.submitForm} />
  );
  return (
    <Sheet title={t('Chainage and offset')} actions={action} onClose={onClose}>
      <ChainageField form={form} line={line} />
      <NumberField
        {...form.getFieldProps('offset')}
        label={t('Offset')}
        hint={t('Right is positive, left is negative.')}
      />
      <NumberField {...form.getFieldProps('interval')} label={t('Peg interval')} />
      <Disclosure
        title={t('Design levels')}
        shouldOpen={LEVEL_KEYS.some((key) => !form.isBlank(key))}
        isForcedOpen={LEVEL_KEYS.some((key) => form.getFieldProps(key).error)}
      >
        <NumberField
          {...form.getFieldProps('crossfall')}
          label={t('Crossfall')}
          hint={t('Negative falls away. Blank keeps the level of the line.')}
        />
        <NumberField
          {...form.getFieldProps('edgeOffset')}
          label={t('Edge offset')}
          hint={t('Pegs further out take the level of the edge.')}
        />
        <DepthField form={form} />
      </Disclosure>
      {combinedFactor !== null && (
        <Choice
          label={t('Distances')}
          hint={t('Combined scale factor {combinedFactor}', {
            combinedFactor: formatValue({ kind: 'factor', value: combinedFactor }, format),
          })}
          options={DISTANCE_BASIS_OPTIONS}
          value={basis}
          onChange={setBasis}
        />
      )}
    </Sheet>
  );
}

import { type ReactElement, useState } from 'react';

import { isSameValue } from '@/application/dependencies/storedOutputs';
import {
  DATUM_LABELS,
  PRECISION_FIELDS,
  PRECISION_KEYS,
} from '@/application/network/networkReport';
import { planNetworkSettings } from '@/application/network/planNetworkSettings';
import { formatLabel, type Label, msg, t } from '@/core/message';
import { PRECISION_PRESETS } from '@/domain/network/instrumentPrecision';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { type InstrumentPrecision, type NetworkSettings } from '@/model/network';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';

const DATUM_HINTS: Record<NetworkSettings['datum'], Label> = {
  fixed: msg('Control does not move. GPS points are weighted by their accuracy.'),
  weighted: msg('Control can move within its accuracy.'),
  free: msg('Tests the observations alone, then fits them to the control.'),
};

const DATUM_OPTIONS = (['fixed', 'weighted', 'free'] as const).map((value) => ({
  value,
  label: DATUM_LABELS[value],
}));
const PRESET_OPTIONS = PRECISION_PRESETS.map(({ label }, value) => ({ value, label }));

export function NetworkSettingsSheet({
  settings,
  onClose,
}: {
  settings: NetworkSettings;
  onClose: () => void;
}): ReactElement {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  const [datum, setDatum] = useState(settings.datum);
  const [adjustsHeights, setAdjustsHeights] = useState(settings.adjustsHeights);
  const rules = Object.fromEntries(
    PRECISION_KEYS.map((key) => [
      key,
      { ...PRECISION_FIELDS[key], initialValue: settings.precision[key] },
    ]),
  );
  const form = useNumberForm(
    {
      ...PRECISION_FIELDS,
      ...rules,
      controlSigma: { kind: 'length', sign: 'positive', initialValue: settings.controlSigma },
    },
    async ({ controlSigma, ...precision }) => {
      const values = { precision, controlSigma, datum, adjustsHeights };
      if (
        await writeChanges(() => planNetworkSettings(store, projectId, values), {
          undoMessage: t('Weights changed'),
        })
      )
        onClose();
    },
  );
  const presetIndex = PRECISION_PRESETS.findIndex(({ precision }) =>
    PRECISION_KEYS.every((key) => isSameValue(precision[key], form.values[key])),
  );
  const renderField = (key: keyof InstrumentPrecision): ReactElement => (
    <NumberField {...form.getFieldProps(key)} label={formatLabel(PRECISION_FIELDS[key].label)} />
  );
  const controlProps = form.getFieldProps('controlSigma');
  return (
    <Sheet
      title={t('Weights and datum')}
      actions={<Button label={t('Apply')} variant="primary" isExpanded onPress={form.submitForm} />}
      onClose={onClose}
    >
      <Choice
        label={t('Instrument')}
        hint={t('Or type the standard deviations from its data sheet.')}
        options={PRESET_OPTIONS}
        value={presetIndex < 0 ? null : presetIndex}
        onChange={(index) =>
          form.fillFields({ ...form.values, ...PRECISION_PRESETS[index].precision })
        }
      />
      <Pair>
        {renderField('angleSeconds')}
        {renderField('centring')}
      </Pair>
      <Pair>
        {renderField('distance')}
        {renderField('distancePpm')}
      </Pair>
      <Pair>
        {renderField('height')}
        {renderField('levelling')}
      </Pair>
      <Choice
        label={t('Control')}
        hint={formatLabel(DATUM_HINTS[datum])}
        options={DATUM_OPTIONS}
        value={datum}
        onChange={setDatum}
      />
      {(datum === 'weighted' || controlProps.error) && (
        <NumberField {...controlProps} label={t('Accuracy of control')} />
      )}
      <Toggle
        label={t('Adjust heights')}
        hint={t('When off, levels are carried as measured.')}
        value={adjustsHeights}
        onChange={setAdjustsHeights}
      />
    </Sheet>
  );
}

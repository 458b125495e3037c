import { type ReactElement, useState } from 'react';

import { planUnitChange } from '@/application/codes/planUnitChange';
import { readProject } from '@/application/readRecords';
import { formatLabel, type Label, msg, t } from '@/core/message';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { type ChangeSet, hasChanges } from '@/model/changeSet';
import type { Project, Tolerances } from '@/model/project';
import { formatEntry } from '@/quantities/formatEntry';
import { type EntryKind, parseEntry } from '@/quantities/parseEntry';
import type { Units } from '@/quantities/units';
import { Section } from '@/ui/layout';
import { NumberField } from '@/ui/NumberField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ReinterpretationNotice } from './ReinterpretationNotice';
import { UnitChoices } from './UnitChoices';

interface ToleranceField {
  key: keyof Tolerances;
  kind: EntryKind;
  label: Label;
  hint: Label;
}

const TOLERANCE_FIELDS: ToleranceField[] = [
  {
    key: 'closureDenominator',
    kind: 'number',
    label: msg('Closure, 1 in'),
    hint: msg('5000 passes a traverse that closes to 1:5000 or better'),
  },
  {
    key: 'angularSeconds',
    kind: 'number',
    label: msg('Angular misclosure, seconds'),
    hint: msg('Multiplied by √(number of angles)'),
  },
  {
    key: 'heightPerRootKilometre',
    kind: 'length',
    label: msg('Traverse height misclosure'),
    hint: msg('Multiplied by √(length in km)'),
  },
];

/**
 * Saves each valid value as it is typed. Blank or invalid text restores the value from before the
 * edit: the last valid prefix of `1:10000` or `10,000` is a tolerance that passes anything.
 */
function ToleranceInput({
  field,
  onChange,
}: {
  field: ToleranceField;
  /** Resolves to whether the value was saved. */
  onChange: (value: number) => Promise<boolean>;
}): ReactElement {
  const { key, kind, label, hint } = field;
  const format = useEntryFormat();
  const savedValue = useCurrentProject().tolerances[key];
  const [text, setText] = useState(formatEntry(savedValue, kind, format));
  const [previousValue, setPreviousValue] = useState(savedValue);
  const [isSaved, setIsSaved] = useState(true);
  /** A closure ratio has no decimals, so its separator before three digits groups thousands. */
  const resolveText = (typedText: string): string => {
    const parseResult = parseEntry(typedText, kind, format);
    return (
      (key === 'closureDenominator' && !parseResult.ok && parseResult.alternatives?.[1]) ||
      typedText
    );
  };
  const changeText = (newText: string): void => {
    setText(newText);
    const parseResult = parseEntry(resolveText(newText), kind, format, 'positive');
    void onChange(parseResult.ok ? parseResult.value : previousValue).then(setIsSaved);
  };
  const finishEdit = (): void => {
    setText(resolveText(text));
    const parseResult = parseEntry(resolveText(text), kind, format, 'positive');
    if (parseResult.ok) setPreviousValue(parseResult.value);
    else if (parseResult.code === 'blank') setText(formatEntry(previousValue, kind, format));
  };
  return (
    <NumberField
      label={formatLabel(label)}
      hint={formatLabel(hint)}
      kind={kind}
      sign="positive"
      format={format}
      value={text}
      error={isSaved ? null : t('Not saved. Type it again.')}
      onChangeText={changeText}
      onFocusChange={(isFocused) => !isFocused && finishEdit()}
    />
  );
}

export function ProjectSettingsScreen(): ReactElement {
  const store = useStore();
  const project = useCurrentProject();
  const writeChanges = useProjectWriter();
  const changeProject = (
    buildChange: (current: Project) => ChangeSet['project'],
  ): Promise<boolean> =>
    writeChanges(async () => ({
      project: buildChange(await readProject(store, project.id)),
    }));
  const writeCorrection = useCorrectionWriter();
  const [enteredUnit, setEnteredUnit] = useState(project.units.lengthUnit);

  async function changeUnits(change: Partial<Units>): Promise<void> {
    const planChange = (): Promise<ChangeSet> => planUnitChange(store, project.id, change);
    if (change.lengthUnit && hasChanges((await planChange()).points)) {
      await writeCorrection(planChange, { undoMessage: t('Unit changed'), isAlwaysReviewed: true });
    } else {
      await writeChanges(planChange);
    }
  }

  return (
    <Screen title={t('Units and tolerances')} subtitle={project.name}>
      <Section title={t('Units')}>
        <Text color="mutedText">{t('Changing a unit never moves a point.')}</Text>
        <UnitChoices
          units={project.units}
          lengthNotice={
            enteredUnit !== project.units.lengthUnit && (
              <ReinterpretationNotice
                enteredUnit={enteredUnit}
                onChangeEnteredUnit={setEnteredUnit}
              />
            )
          }
          onChange={changeUnits}
        />
      </Section>
      <Section title={t('Tolerances')}>
        {TOLERANCE_FIELDS.map((field) => (
          <ToleranceInput
            key={`${field.key} ${project.units.lengthUnit}`}
            field={field}
            onChange={(value) =>
              changeProject(({ tolerances }) => ({
                tolerances: { ...tolerances, [field.key]: value },
              }))
            }
          />
        ))}
      </Section>
    </Screen>
  );
}

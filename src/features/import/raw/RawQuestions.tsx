import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PositionComparison } from '@/application/import/raw/comparePositions';
import type { RawAnswers } from '@/application/import/raw/rawAnswers';
import { msg, t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { type Option, Question, SettingRow } from '@/features/tables/Question';
import { formatRichText } from '@/quantities/formatQuantity';
import { formatNameList } from '@/quantities/formatText';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

import { NoticeList } from '../PlanOverview';
import type { AnswerProps } from '../questionProps';
import { UnitToggle } from '../UnitToggle';
import { MissingStations } from './MissingStations';
import { isRecoveryUndecided, type RawPlanProps } from './rawSummary';

/** One option for each value of the answer `key`. */
function listAnswerOptions<Key extends keyof RawAnswers>(
  { answers, onChange }: AnswerProps,
  key: Key,
  choices: [value: RawAnswers[Key], label: string, detail?: string][],
  defaultValue?: RawAnswers[Key],
): Option[] {
  return choices.map(([value, label, detail]) => ({
    label,
    detail,
    isSelected: value === (answers[key] ?? defaultValue),
    onSelect: () => onChange({ [key]: value }),
  }));
}

function ComparisonNotice({ comparison }: { comparison: PositionComparison }): ReactElement | null {
  const format = useDisplayFormat();
  const { count, differences } = comparison;
  if (count === 0) return null;
  if (differences.length === 0) {
    return (
      <Notice
        status="success"
        message={t(
          "The reduction agrees with the instrument''s own coordinates for {count, plural, one {# position} other {all # positions}}.",
          { count },
        )}
      />
    );
  }
  const message = msg(
    'By up to {plan} in plan and {height} in elevation, from line {lineNumber} on: {names}.',
    comparison.summarizeDifferences(),
  );
  return (
    <Notice
      status="warning"
      title={t("{differenceCount} of {count} positions differ from the instrument''s", {
        differenceCount: differences.length,
        count,
      })}
      message={formatRichText(message, format)}
    />
  );
}

function RecoveryQuestion(props: RawPlanProps): ReactElement | null {
  const setups = props.plan.recoverableSetups;
  if (setups.length === 0) return null;
  const runs = setups.map(({ pointings, lineNumber }) =>
    t('{count, plural, one {# shot} other {# shots}} from line {lineNumber}', {
      count: pointings.length,
      lineNumber: String(lineNumber),
    }),
  );
  const count = setups.length;
  return (
    <Question
      title={t('{count, plural, one {# setup is} other {# setups are}} not recorded', { count })}
      hint={t("The instrument''s coordinates show where it stood for these shots: {runs}.", {
        runs: formatNameList(runs),
      })}
      options={listAnswerOptions(props, 'shouldRecoverSetups', [
        [
          true,
          t('{count, plural, one {Add the setup} other {Add the setups}}', { count }),
          t('The shots fall where the instrument put them'),
        ],
        [
          false,
          t('Use only the recorded setups'),
          t('The shots are reduced from the station before them'),
        ],
      ])}
    />
  );
}

function ControlQuestion(props: RawPlanProps): ReactElement | null {
  const format = useDisplayFormat();
  const { conflicts } = props.plan;
  if (conflicts.differences.length === 0) return null;
  const values = conflicts.summarizeDifferences();
  return (
    <Question
      title={t(
        '{count, plural, one {# point has} other {# points have}} other coordinates in the project',
        { count: values.count },
      )}
      hint={formatRichText(
        msg('They differ by up to {plan} in plan and {height} in elevation: {names}.', values),
        format,
      )}
      options={listAnswerOptions(props, 'controlAction', [
        [
          'useProject',
          t("Use the project''s coordinates"),
          t('They are the same marks. The shots are reduced from them'),
        ],
        ['keepBoth', t('Keep both'), t("The file''s points get _2 after their names")],
      ])}
    />
  );
}

/** What the measurements leave open, and how their reduction compares with the instrument's. */
export function RawQuestions(props: RawPlanProps): ReactElement {
  const { plan, answers } = props;
  return (
    <>
      <ComparisonNotice comparison={plan.comparison} />
      <RecoveryQuestion {...props} />
      <ControlQuestion {...props} />
      {!isRecoveryUndecided(plan, answers) && <MissingStations {...props} />}
      <UnitToggle {...props} suggestedUnit={plan.suggestedUnit} />
      <NoticeList warnings={plan.warnings} notes={plan.notes} />
    </>
  );
}

/** The assumptions of the reduction that make a difference to this file. */
export function RawSettings(props: RawPlanProps): ReactElement | null {
  const { book, warnings } = props.plan;
  const gridSetup = book.find(({ setup }) => (setup.combinedFactor ?? 1) !== 1)?.setup;
  const hasCircleConflict = warnings.some(({ code }) => code === 'circleConflict');
  if (!gridSetup && !hasCircleConflict) return null;
  return (
    <Section title={t('Read as')}>
      <View>
        {gridSetup && (
          <SettingRow
            title={t('Scale factor')}
            options={listAnswerOptions(
              props,
              'usesGridScale',
              [
                [false, t('As in the instrument')],
                [true, t("From the project''s grid")],
              ],
              gridSetup.corrections.scaleFactor === null,
            )}
          />
        )}
        {hasCircleConflict && (
          <SettingRow
            title={t('Orient by')}
            options={listAnswerOptions(
              props,
              'isOrientedByReading',
              [
                [
                  false,
                  t('The station record'),
                  t('The circle was set after the backsight was read'),
                ],
                [
                  true,
                  t('The backsight reading'),
                  t('The shots were read on the same circle as the backsight'),
                ],
              ],
              false,
            )}
          />
        )}
      </View>
    </Section>
  );
}

import type { ReactElement } from 'react';

import { formatLabel, type Label, msg } from '@/core/message';
import { Question } from '@/features/tables/Question';
import type { FileContents } from '@/formats/import/fileContents';
import { type InstrumentOptions, type InstrumentQuestion } from '@/formats/instruments/rawSurvey';
import type { LengthUnit } from '@/quantities/units';

import type { AnswerProps } from '../questionProps';

type QuestionTexts = {
  [Key in InstrumentQuestion]: {
    title: Label;
    hint: Label;
    options: [InstrumentOptions[Key], Label][];
  };
};

const FOOT_OPTIONS: [LengthUnit, Label][] = [
  ['ft', msg('International feet')],
  ['us-ft', msg('US survey feet')],
];

const QUESTIONS: QuestionTexts = {
  lengthUnit: {
    title: msg('Which unit are the distances in?'),
    hint: msg('The file does not say.'),
    options: [['m', msg('Metres')], ...FOOT_OPTIONS],
  },
  footUnit: {
    title: msg('Which foot is it in?'),
    hint: msg('The file says only feet. The two differ by 2 ft in a coordinate of 1,000,000.'),
    options: FOOT_OPTIONS,
  },
  angleUnit: {
    title: msg('Which unit are the angles in?'),
    hint: msg('The file does not say.'),
    options: [
      ['dms', msg('Degrees, minutes and seconds')],
      ['decimal', msg('Decimal degrees')],
      ['gon', msg('Gon')],
      ['mil', msg('Mils')],
    ],
  },
  codeBlockTarget: {
    title: msg('When were the codes recorded?'),
    hint: msg('The file has codes on lines of their own.'),
    options: [
      ['next', msg('Before their shot')],
      ['previous', msg('After their shot')],
      ['none', msg('Leave these codes out')],
    ],
  },
};

/** What an instrument file needs before it can be read. */
export function InstrumentQuestions({
  contents,
  answers: { readOptions },
  onChange,
}: AnswerProps & { contents: FileContents }): ReactElement {
  return (
    <>
      {contents.instrumentQuestions?.map((key) => (
        <Question
          key={key}
          title={formatLabel(QUESTIONS[key].title)}
          hint={formatLabel(QUESTIONS[key].hint)}
          options={QUESTIONS[key].options.map(([value, label]) => ({
            label,
            isSelected: value === readOptions[key],
            onSelect: () => onChange({ readOptions: { ...readOptions, [key]: value } }),
          }))}
        />
      ))}
    </>
  );
}

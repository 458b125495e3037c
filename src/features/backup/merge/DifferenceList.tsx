import type { ReactElement } from 'react';

import {
  type Difference,
  getMergeChoice,
  listMergeChoices,
  type MergeChoice,
  type MergeChoices,
} from '@/application/merge/groupDifferences';
import { type Label, msg, t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatRichText } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Column, Row, Section } from '@/ui/layout';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { usePage } from '@/ui/usePage';

import { describeShift, describeVersion, getDifferenceTitle } from './describeRecords';

const PAGE_SIZE = 10;
const CHOICE_LABELS = { local: msg('Mine'), incoming: msg('Theirs'), both: msg('Both') };

interface ChoiceProps {
  choices: MergeChoices;
  onChoose: (differences: readonly Difference[], choice: MergeChoice) => void;
}

function DifferenceRow({
  difference,
  choices,
  onChoose,
}: ChoiceProps & { difference: Difference }): ReactElement {
  const format = useDisplayFormat();
  const { local, incoming, members } = difference;
  const title = getDifferenceTitle(difference);
  const shift = describeShift(difference);
  const isDeletion = !local || !incoming;
  const getLabel = (choice: MergeChoice): Label => {
    if (!isDeletion || choice === 'both') return CHOICE_LABELS[choice];
    return difference[choice] ? t('Keep') : t('Delete');
  };
  return (
    <Column gap="xs">
      <Text variant="heading">{title}</Text>
      <Text color="mutedText">
        {t('Mine: {description}', { description: describeVersion(local, format) })}
      </Text>
      <Text color="mutedText">
        {t('Theirs: {description}', { description: describeVersion(incoming, format) })}
      </Text>
      {shift ? <Text color="warning">{formatRichText(shift, format)}</Text> : null}
      {isDeletion && members.length > 0 && (
        <Text>
          {t('{count, plural, one {# linked record goes} other {# linked records go}} with it', {
            count: members.length,
          })}
        </Text>
      )}
      <Choice
        label={title}
        isLabelHidden
        options={listMergeChoices(difference).map((value) => ({ value, label: getLabel(value) }))}
        value={getMergeChoice(difference, choices)}
        onChange={(choice) => onChoose([difference], choice)}
      />
    </Column>
  );
}

export function DifferenceList({
  title,
  differences,
  ...choiceProps
}: ChoiceProps & { title: string; differences: readonly Difference[] }): ReactElement | null {
  const { items, pagerProps } = usePage(differences, PAGE_SIZE);
  if (differences.length === 0) return null;
  return (
    <Section title={title}>
      {differences.length > 1 && (
        <Row>
          <Button
            label={t('All mine')}
            isExpanded
            onPress={() => choiceProps.onChoose(differences, 'local')}
          />
          <Button
            label={t('All theirs')}
            isExpanded
            onPress={() => choiceProps.onChoose(differences, 'incoming')}
          />
        </Row>
      )}
      {items.map((difference) => (
        <DifferenceRow key={difference.key} difference={difference} {...choiceProps} />
      ))}
      <Pager label={title} {...pagerProps} />
    </Section>
  );
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  type ClashPolicy,
  planStoredPoints,
  type StoreRequest,
} from '@/calculators/propagation/storeOutputs';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { NAME_CLASH_OPTIONS } from '@/features/forms/options';
import { describePosition } from '@/features/points/describePosition';
import { MAX_POINT_CODE_LENGTH, type SurveyPoint } from '@/model/point';
import type { OutputPoint } from '@/model/report';
import { formatCount, formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Notice } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { Pair } from '@/ui/Pair';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

/** Longer results are stored whole. */
const MAX_LISTED_COUNT = 12;
const MAX_TYPED_NAME_LENGTH = 30;

interface StorePointsSheetProps {
  outputs: OutputPoint[];
  request: StoreRequest;
  /** Describes a failed check, which the user must accept. */
  failure: string | null;
  savePoints: (points: SurveyPoint[]) => Promise<boolean>;
  onClose: () => void;
}

export function StorePointsSheet({
  outputs,
  request,
  failure,
  savePoints,
  onClose,
}: StorePointsSheetProps): ReactElement {
  const format = useDisplayFormat();
  const isSingle = outputs.length === 1;
  const [nameText, setNameText] = useState(isSingle ? outputs[0].name : '');
  const [code, setCode] = useState('');
  const [policy, setPolicy] = useState<ClashPolicy>('rename');
  const [omittedKeys, setOmittedKeys] = useState<string[]>([]);

  const namedOutputs = outputs.map((output) => ({
    ...output,
    name: isSingle ? nameText.trim() || output.name : nameText.trimStart() + output.name,
    code: code.trim() || output.code,
  }));
  const plan = planStoredPoints(
    namedOutputs.filter(({ key }) => !omittedKeys.includes(key)),
    policy,
    request,
  );

  const storeButton = (
    <Button
      label={failure ? 'Store anyway' : 'Store'}
      variant={failure ? 'danger' : 'primary'}
      isExpanded
      disabledReason={plan.points.length === 0 ? 'No point is left to store' : null}
      onPress={async () =>
        (await runWithProgress('Storing', () => savePoints(plan.points))) && onClose()
      }
    />
  );
  const renderOutput = (output: OutputPoint): ReactElement => {
    const isChecked = !omittedKeys.includes(output.key);
    return (
      <OptionRow
        key={output.key}
        title={output.name}
        detail={describePosition({ ...output, observation: null }, format)}
        isChecked={isChecked}
        onPress={() =>
          setOmittedKeys(
            isChecked
              ? [...omittedKeys, output.key]
              : omittedKeys.filter((key) => key !== output.key),
          )
        }
      />
    );
  };
  return (
    <Sheet
      title={`Store ${formatCount(plan.points.length, 'point')}`}
      actions={storeButton}
      onClose={onClose}
    >
      {failure && (
        <Notice status="danger" title={failure} message="These coordinates may be wrong." />
      )}
      {plan.clashingNames.length > 0 && (
        <Choice
          label={`Already in this project: ${formatNameList(plan.clashingNames)}`}
          hint={NAME_CLASH_OPTIONS.find(({ value }) => value === policy)?.detail}
          options={NAME_CLASH_OPTIONS}
          value={policy}
          onChange={setPolicy}
        />
      )}
      <Pair>
        <TextField
          label={isSingle ? 'Name' : 'Name prefix'}
          autoCorrect={false}
          maxLength={MAX_TYPED_NAME_LENGTH}
          value={nameText}
          onChangeText={setNameText}
        />
        <TextField
          label="Code"
          autoCorrect={false}
          maxLength={MAX_POINT_CODE_LENGTH}
          value={code}
          onChangeText={setCode}
        />
      </Pair>
      {outputs.length <= MAX_LISTED_COUNT ? (
        <View>{namedOutputs.map(renderOutput)}</View>
      ) : (
        <Text color="mutedText">{formatNameList(plan.points.map(({ name }) => name))}</Text>
      )}
    </Sheet>
  );
}

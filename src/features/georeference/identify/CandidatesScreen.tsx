import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import {
  type GridCandidate,
  type GridIdentification,
  isCalibrationRecommended,
} from '@/domain/geodesy/identifyGrid';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { usePoints } from '@/features/data';
import type { GnssObservation } from '@/model/observation';
import { MAX_POINT_NAME_LENGTH } from '@/model/point';
import { Button } from '@/ui/Button';
import { Column, Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Readout } from '@/ui/Readout';
import { Screen, useGoBack } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { Toggle } from '@/ui/Toggle';

import { describeObservation } from '../labels';
import { useChangeReview } from '../review/useChangeReview';
import { CandidateRow, formatDistance } from './CandidateRow';

interface CandidatesScreenProps {
  identification: GridIdentification;
  observation: GnssObservation;
  onEdit: () => void;
}

function MatchStatusNotice({ matchStatus, candidates }: GridIdentification): ReactElement {
  if (matchStatus === 'identified')
    return <Notice status="success" title={t('Only one system fits')} />;
  if (matchStatus === 'ambiguous') {
    return (
      <Notice
        status="warning"
        title={t('This fix cannot separate the best {candidateCount}', {
          candidateCount: candidates.filter(({ isMatch }) => isMatch).length,
        })}
        message={t(
          'Choose the one that the plan names or that suits its date. Calibrated on this mark, they agree nearby.',
        )}
      />
    );
  }
  return (
    <Notice
      status="warning"
      title={t('No system fits')}
      message={t(
        'Check the numbers and that you are on the right mark. A system with no known datum shift can be a few hundred metres out and still be right. For a site grid, choose Local and calibrate.',
      )}
    />
  );
}

export function CandidatesScreen({
  identification,
  observation,
  onEdit,
}: CandidatesScreenProps): ReactElement {
  const { id: projectId, name: projectName } = useCurrentProject();
  const format = useDisplayFormat();
  const points = usePoints(projectId).data;
  const review = useChangeReview();
  const goBack = useGoBack();
  const { candidates } = identification;
  const [selectedCandidate, setSelectedCandidate] = useState(
    candidates.find(({ isMatch }) => isMatch) ?? null,
  );
  const [calibrationAnswer, setCalibrationAnswer] = useState<boolean | null>(null);
  const [markName, setMarkName] = useState('');
  const isWorthwhile =
    selectedCandidate !== null && isCalibrationRecommended(selectedCandidate, observation);
  const shouldCalibrate = calibrationAnswer ?? isWorthwhile;
  const nameError = points?.findByName(markName) ? t('Another point has this name') : null;

  function applyCandidate(candidate: GridCandidate): void {
    const { system } = candidate;
    void review.reviewChange({
      title: t('Change to {name}?', { name: system.name }),
      undoMessage: shouldCalibrate
        ? t('System changed and calibrated')
        : t('Coordinate system changed'),
      edit: { kind: 'identifiedSystem', candidate, observation, shouldCalibrate, markName },
      onApplied: goBack,
    });
  }

  const actions = (
    <>
      <Button label={t('Edit')} accessibilityLabel={t('Edit the coordinates')} onPress={onEdit} />
      <Button
        label={shouldCalibrate ? t('Use and calibrate') : t('Use this system')}
        variant="primary"
        isExpanded
        disabledReason={selectedCandidate ? nameError : t('Choose a system from the list')}
        onPress={() => selectedCandidate && applyCandidate(selectedCandidate)}
      />
    </>
  );
  return (
    <Screen title={t('Identify the grid')} subtitle={projectName} actions={actions}>
      {selectedCandidate && (
        <Readout
          values={[
            {
              label: t('EPSG:{epsgCode}', { epsgCode: selectedCandidate.entry.epsgCode }),
              value: selectedCandidate.entry.name,
            },
            {
              label: t('From your position'),
              value: formatDistance(selectedCandidate.distance, format),
            },
          ]}
        />
      )}
      <MatchStatusNotice {...identification} />
      {selectedCandidate && (
        <Column>
          <Toggle
            label={t('Calibrate on this mark')}
            hint={
              isWorthwhile
                ? t('GPS then reads the plan coordinates here')
                : t(
                    'This fix is less accurate than the datum shift, so a calibration may add error',
                  )
            }
            value={shouldCalibrate}
            onChange={setCalibrationAnswer}
          />
          <TextField
            label={t('Name of the mark')}
            hint={t('Optional. With a name, the mark is also stored as a point.')}
            maxLength={MAX_POINT_NAME_LENGTH}
            value={markName}
            error={nameError}
            onChangeText={setMarkName}
          />
        </Column>
      )}
      <Section title={t('Nearest systems')}>
        <Column gap="none">
          <Text variant="label">{describeObservation(observation, format)}</Text>
          {candidates.map((candidate) => (
            <CandidateRow
              key={`${candidate.entry.epsgCode} ${candidate.metresPerUnit} ${candidate.axisOrder}`}
              candidate={candidate}
              isSelected={candidate === selectedCandidate}
              onPress={() => setSelectedCandidate(candidate)}
            />
          ))}
        </Column>
      </Section>
      {review.sheet}
    </Screen>
  );
}

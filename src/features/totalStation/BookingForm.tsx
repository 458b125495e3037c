import type { ReactElement } from 'react';

import { ROLE_LABELS } from '@/application/fieldBook/fieldBookLabels';
import { t } from '@/core/message';
import { isShotOrForesight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { CodeBar } from '@/features/codes/coding/CodeBar';
import { MAX_POINT_NAME_LENGTH } from '@/model/point';
import { Choice } from '@/ui/Choice';
import { FieldError } from '@/ui/FieldError';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';
import { TextField } from '@/ui/TextField';

import { OffsetKindKey } from './OffsetFields';
import { PointChoice } from './PointChoice';
import { ReadingFields } from './ReadingFields';
import type { Booking } from './useBooking';

const ROLE_OPTIONS = (['shot', 'foresight', 'backsight', 'check'] as const).map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

export function BookingForm({
  booking,
  hasRoleChoice,
}: {
  booking: Booking;
  hasRoleChoice: boolean;
}): ReactElement {
  const { role, name, nameError, error, offset, selectTarget } = booking;
  return (
    <>
      {hasRoleChoice && (
        <Choice
          label={t('Kind of sight')}
          isLabelHidden
          options={ROLE_OPTIONS}
          value={role}
          onChange={selectTarget}
        />
      )}
      <Pair>
        {isShotOrForesight(booking) ? (
          <TextField
            label={t('Name')}
            value={name}
            error={nameError}
            maxLength={MAX_POINT_NAME_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={(text) => selectTarget(role, text)}
          />
        ) : (
          <PointChoice
            label={t('Known point')}
            name={name}
            error={nameError}
            onPick={(point) => selectTarget(role, point.name)}
          />
        )}
        <NumberField
          label={t('Target height')}
          {...booking.heightForm.getFieldProps('targetHeight')}
        />
      </Pair>
      <ReadingFields
        readings={booking.readings}
        offset={offset}
        onComplete={booking.storePointing}
      />
      {error && <FieldError message={error} />}
      {role === 'shot' && (
        <CodeBar coding={booking.coding} isForcedOpen={offset.kind !== 'none'}>
          <OffsetKindKey offset={offset} />
        </CodeBar>
      )}
    </>
  );
}

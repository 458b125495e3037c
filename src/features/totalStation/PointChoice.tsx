import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { PointPicker } from '@/features/points/PointPicker';
import type { PlottedPoint } from '@/model/point';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface PointChoiceProps {
  label: string;
  /** Empty while no point is chosen. */
  name: string | undefined;
  error?: string | null;
  onPick: (point: PlottedPoint) => void;
}

/** A field whose value is a project point. */
export function PointChoice({ label, name, error, onPick }: PointChoiceProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const text = name || t('Choose');
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Button
        label={text}
        accessibilityLabel={t('{label}: {text}', { label, text })}
        icon={MapPin}
        onPress={() => setIsPicking(true)}
      />
      {error ? <FieldError message={error} /> : null}
      {isPicking && (
        <PointPicker
          title={label}
          mode="single"
          onPick={([point]) => onPick(point)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

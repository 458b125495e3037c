import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLabel, type Label } from '@/core/message';
import type { HeightReference } from '@/model/observation';
import { OptionRow } from '@/ui/OptionRow';

import { HEIGHT_REFERENCE_OPTIONS } from './heightOptions';

interface HeightReferenceListProps {
  /** Describes the option whose value is null. */
  defaultOption: { label: Label; detail?: Label };
  value: HeightReference | null;
  onChange: (value: HeightReference | null) => void;
}

export function HeightReferenceList({
  defaultOption,
  value,
  onChange,
}: HeightReferenceListProps): ReactElement {
  return (
    <View>
      {[{ ...defaultOption, value: null }, ...HEIGHT_REFERENCE_OPTIONS].map((option) => (
        <OptionRow
          key={option.value ?? 'default'}
          title={formatLabel(option.label)}
          detail={formatLabel(option.detail)}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HeightReference } from '@/model/observation';
import { OptionRow } from '@/ui/OptionRow';

import { HEIGHT_REFERENCE_OPTIONS } from './heightOptions';

interface HeightReferenceListProps {
  /** Describes the option whose value is null. */
  defaultOption: { label: string; detail?: string };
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
          key={option.label}
          title={option.label}
          detail={option.detail}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HeightReference } from '@/model/observation';
import { CheckMark } from '@/ui/CheckMark';
import { ListRow } from '@/ui/ListRow';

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
        <ListRow
          key={option.label}
          title={option.label}
          detail={option.detail}
          leading={<CheckMark isChecked={option.value === value} />}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

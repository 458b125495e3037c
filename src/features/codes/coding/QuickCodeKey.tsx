import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import { truncateText } from '@/quantities/formatText';

import { CodeSwatch } from '../CodeSwatch';
import { CodeKey } from './CodeKey';

const MAX_LABEL_LENGTH = 8;

/** Keeps the string number, which is all that tells two long names apart. */
function shortenName(name: string): string {
  if (name.length <= MAX_LABEL_LENGTH) return name;
  const [number] = /\d{0,3}$/.exec(name) ?? [''];
  return `${truncateText(name, MAX_LABEL_LENGTH - 1 - 2 * number.length)}…${number}`;
}

interface QuickCodeKeyProps {
  drawing: CodedDrawing;
  /** A string name, or the whole text of a code with other words. */
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

export function QuickCodeKey({ drawing, name, ...keyProps }: QuickCodeKeyProps): ReactElement {
  const { fieldCode, stringName } = parseCode(drawing.library, name).entries.at(0) ?? {};
  const isOpenLine = drawing.openLines.some((line) => line.stringName === stringName);
  const isNewLine = fieldCode?.kind === 'line' && !isOpenLine;
  return (
    <CodeKey
      {...keyProps}
      role="radio"
      label={shortenName(name)}
      accessibilityLabel={isOpenLine ? t('{name}, open line', { name }) : name}
      detail={isNewLine ? t('new') : undefined}
    >
      {fieldCode && !isNewLine ? <CodeSwatch style={fieldCode} /> : undefined}
    </CodeKey>
  );
}

import type { ReactElement } from 'react';

import { listStoredTexts } from '@/formats/import/fileContents';
import type { FileReadResult } from '@/formats/import/readImportFile';
import { formatNameList } from '@/quantities/formatText';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { Question, SettingRow } from './Question';
import type { AnswerProps } from './questionProps';

const ENCODINGS = [
  ['windows-1252', 'Windows-1252', 'Western Europe and the Americas'],
  ['windows-1250', 'Windows-1250', 'Central Europe'],
  ['windows-1251', 'Windows-1251', 'Cyrillic'],
  ['windows-1253', 'Windows-1253', 'Greek'],
  ['windows-1254', 'Windows-1254', 'Turkish'],
  ['windows-1257', 'Windows-1257', 'Baltic'],
  ['windows-1255', 'Windows-1255', 'Hebrew'],
  ['windows-1256', 'Windows-1256', 'Arabic'],
  ['windows-874', 'Windows-874', 'Thai'],
  ['shift_jis', 'Shift JIS', 'Japanese'],
  ['gb18030', 'GB 18030', 'Simplified Chinese'],
  ['big5', 'Big5', 'Traditional Chinese'],
  ['euc-kr', 'EUC-KR', 'Korean'],
  ['macintosh', 'Mac Roman', 'Older Mac programs'],
  ['utf-16le', 'UTF-16 LE', 'Every second character is unreadable'],
  ['utf-16be', 'UTF-16 BE', 'Every second character is unreadable'],
  ['utf-8', 'UTF-8', 'The file itself holds these marks; keep them'],
];

/** Asks for the encoding of text that is not UTF-8, then shows how the answer reads. */
export function EncodingQuestion({
  reading: { undecodableExcerpt, contents },
  answers: { readOptions },
  onChange,
}: AnswerProps & { reading: FileReadResult }): ReactElement | null {
  const options = ENCODINGS.map(([encoding, label, detail]) => ({
    label,
    detail,
    isSelected: encoding === readOptions.encoding,
    onSelect: () => onChange({ readOptions: { ...readOptions, encoding } }),
  }));
  if (undecodableExcerpt !== null) {
    return (
      <Question
        title="Which text encoding is it?"
        hint={`The file is not saved as UTF-8, so some letters cannot be read: "${undecodableExcerpt}".`}
        options={options}
      />
    );
  }
  if (!readOptions.encoding) return null;
  const texts = contents ? listStoredTexts(contents).filter((text) => /[^ -~]/.test(text)) : [];
  return (
    <Column gap="sm">
      <SettingRow title="Text encoding" options={options} />
      {texts.length > 0 && (
        <Text>{`Check the letters: ${formatNameList([...new Set(texts)])}`}</Text>
      )}
    </Column>
  );
}

import type { ReactElement } from 'react';

import { type Label, msg, t } from '@/core/message';
import { Question, SettingRow } from '@/features/tables/Question';
import { listStoredTexts } from '@/formats/import/fileContents';
import type { FileReadResult } from '@/formats/import/readImportFile';
import { formatNameList } from '@/quantities/formatText';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import type { AnswerProps } from './questionProps';

const ENCODINGS: [encoding: string, label: Label, detail: Label][] = [
  ['windows-1252', 'Windows-1252', msg('Western Europe and the Americas')],
  ['windows-1250', 'Windows-1250', msg('Central Europe')],
  ['windows-1251', 'Windows-1251', msg('Cyrillic')],
  ['windows-1253', 'Windows-1253', msg('Greek')],
  ['windows-1254', 'Windows-1254', msg('Turkish')],
  ['windows-1257', 'Windows-1257', msg('Baltic')],
  ['windows-1255', 'Windows-1255', msg('Hebrew')],
  ['windows-1256', 'Windows-1256', msg('Arabic')],
  ['windows-874', 'Windows-874', msg('Thai')],
  ['shift_jis', msg('Shift JIS'), msg('Japanese')],
  ['gb18030', 'GB 18030', msg('Simplified Chinese')],
  ['big5', 'Big5', msg('Traditional Chinese')],
  ['euc-kr', 'EUC-KR', msg('Korean')],
  ['macintosh', msg('Mac Roman'), msg('Older Mac programs')],
  ['utf-16le', 'UTF-16 LE', msg('Every second character is unreadable')],
  ['utf-16be', 'UTF-16 BE', msg('Every second character is unreadable')],
  ['utf-8', 'UTF-8', msg('The file itself holds these marks; keep them')],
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
        title={t('Which text encoding is it?')}
        hint={t(
          'The file is not saved as UTF-8, so some letters cannot be read: "{undecodableExcerpt}".',
          { undecodableExcerpt },
        )}
        options={options}
      />
    );
  }
  if (!readOptions.encoding) return null;
  const texts = contents ? listStoredTexts(contents).filter((text) => /[^ -~]/.test(text)) : [];
  return (
    <Column gap="sm">
      <SettingRow title={t('Text encoding')} options={options} />
      {texts.length > 0 && (
        <Text>
          {t('Check the letters: {examples}', { examples: formatNameList([...new Set(texts)]) })}
        </Text>
      )}
    </Column>
  );
}

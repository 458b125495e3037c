import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { formatLabel, t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { type CodedDrawing, type OpenLine } from '@/domain/fieldCodes/codedDrawing';
import { findFreeStringName } from '@/domain/fieldCodes/composeCode';
import { findFieldCode } from '@/domain/fieldCodes/grammar';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import { Disclosure } from '@/ui/Disclosure';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import { CodeList } from '../CodeList';
import { CodeSwatch } from '../CodeSwatch';
const MAX_OPEN_LINE_COUNT = 30;

interface CodePickerSheetProps {
  drawing: CodedDrawing;
  onPick: (code: string) => void;
  onClose: () => void;
}

/** Continues an open line, starts a new one or takes typed text. */
export function CodePickerSheet({ drawing, onPick, onClose }: CodePickerSheetProps): ReactElement {
  const { library, openLines } = drawing;
  const pickCode = (code: string): void => {
    onPick(code);
    onClose();
  };

  const renderOpenLine = ({ stringName, lastPoint, pointCount }: OpenLine): ReactElement => (
    <ListRow
      key={stringName}
      title={t('Continue {name}', { name: stringName })}
      detail={t('{count, plural, one {# point} other {# points}}, ending at {name}', {
        count: pointCount,
        name: lastPoint.name,
      })}
      leading={<CodeSwatch style={requireValue(findFieldCode(library, stringName), 'fieldCode')} />}
      onPress={() => pickCode(stringName)}
    />
  );

  function renderHeader(searchText: string): ReactElement | null {
    const key = searchText.toUpperCase();
    const rows = openLines
      .filter(({ stringName }) => stringName.includes(key))
      .slice(0, MAX_OPEN_LINE_COUNT)
      .map(renderOpenLine);
    if (!searchText) {
      return rows.length > 0 ? (
        <Disclosure title={t('Open lines ({count})', { count: openLines.length })}>
          <Column gap="none">{rows}</Column>
        </Disclosure>
      ) : null;
    }
    const isListed =
      library.codes.some(({ code }) => code === key) ||
      openLines.some(({ stringName }) => stringName === key);
    const [warning] = parseCode(library, searchText).warnings;
    return (
      <>
        {!isListed && (
          <ListRow
            title={t('Use “{code}”', { code: searchText })}
            detail={warning && formatLabel(warning)}
            icon={Pencil}
            onPress={() => pickCode(searchText)}
          />
        )}
        {rows}
      </>
    );
  }

  return (
    <Sheet title={t('Code of the next point')} isFullBleed onClose={onClose}>
      <CodeList
        library={library}
        renderHeader={renderHeader}
        onSelect={(fieldCode) => pickCode(findFreeStringName(drawing, fieldCode))}
      />
    </Sheet>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { planCodeCorrection } from '@/application/codes/planCodeChanges';
import { t } from '@/core/message';
import type { UnknownCode } from '@/domain/fieldCodes/drawingQueries';
import { addAlias } from '@/domain/fieldCodes/editLibrary';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { type CodeLibrary, type FieldCode } from '@/model/codeLibrary';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';

import { CodeList } from '../CodeList';
import { useLibraryWriter } from './useLibraryWriter';
interface MapCodeSheetProps {
  library: CodeLibrary;
  unknownCode: UnknownCode;
  onCreate: () => void;
  onClose: () => void;
}

/** Makes an unknown code another spelling of a library code, or corrects it in the points. */
export function MapCodeSheet({
  library,
  unknownCode: { code: alias, pointCount },
  onCreate,
  onClose,
}: MapCodeSheetProps): ReactElement {
  const store = useStore();
  const { id: projectId } = useCurrentProject();
  const writeCorrection = useCorrectionWriter();
  const writeLibrary = useLibraryWriter();
  const [isMisspelt, setIsMisspelt] = useState(false);

  async function mapCode({ code }: FieldCode): Promise<void> {
    const isSaved = isMisspelt
      ? await writeCorrection(() => planCodeCorrection(store, projectId, alias, code), {
          undoMessage: t('{alias} changed to {code}', { alias, code }),
        })
      : await writeLibrary(
          (current) => addAlias(current, code, alias),
          t('{alias} is drawn as {code}', { alias, code }),
        );
    if (isSaved) onClose();
  }

  return (
    <Sheet title={t('Draw {code} as', { code: alias })} isFullBleed onClose={onClose}>
      <CodeList
        library={library}
        onSelect={mapCode}
        renderHeader={() => (
          <>
            <Toggle
              label={t('It was mistyped')}
              hint={t(
                '{count, plural, one {Corrects the code of # point} other {Corrects the code of # points}}',
                { count: pointCount },
              )}
              value={isMisspelt}
              onChange={setIsMisspelt}
            />
            {!isMisspelt && (
              <ListRow
                title={t('A new code')}
                detail={t('With its own layer and style')}
                icon={Plus}
                onPress={onCreate}
              />
            )}
          </>
        )}
      />
    </Sheet>
  );
}

import { useQuery } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { parseDefinition } from '@/domain/geodesy/parseDefinition';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { ProjectedSystem } from '@/model/georeference';
import { formatRichText } from '@/quantities/formatQuantity';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { readClipboard } from '@/ui/readClipboard';
import { ValueList } from '@/ui/Readout';
import { ScrollArea } from '@/ui/ScrollArea';
import { TextField } from '@/ui/TextField';

import { describeUnit } from '../labels';

interface DefinitionFormProps {
  text: string;
  onChangeText: (text: string) => void;
  onPick: (system: ProjectedSystem) => void;
}

function describeShifts({ datumShifts }: ProjectedSystem): string {
  if (datumShifts.length === 0) return t('None known');
  const isFixed = datumShifts.length === 1 || datumShifts[0].area === null;
  return isFixed ? datumShifts[0].name : t('From EPSG, by location');
}

/** Shows how a definition was read before it can be used. */
export function DefinitionForm({ text, onChangeText, onPick }: DefinitionFormProps): ReactElement {
  const { clipboard } = useServices();
  const format = useDisplayFormat();
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const isSubmitted = submittedText === text;
  const { data } = useQuery({
    queryKey: ['parsedDefinition', submittedText],
    queryFn: () => parseDefinition(submittedText ?? ''),
    enabled: isSubmitted,
    throwOnError: true,
  });
  const outcome = isSubmitted ? data : undefined;

  async function pasteDefinition(): Promise<void> {
    const pastedText = await readClipboard(clipboard);
    if (pastedText === null) return;
    onChangeText(pastedText);
    setSubmittedText(pastedText);
  }

  if (outcome?.ok) {
    const system = outcome.value;
    return (
      <ScrollArea>
        <ValueList
          values={[
            { label: t('Name'), value: system.name },
            { label: t('Unit'), value: describeUnit(system.metresPerUnit) },
            { label: t('Datum shift'), value: describeShifts(system) },
          ]}
        />
        {outcome.warnings.map(({ code, message }) => (
          <Notice key={code} status="warning" message={formatRichText(message, format)} />
        ))}
        <Button label={t('Edit the text')} onPress={() => setSubmittedText(null)} />
        <Button label={t('Use this definition')} variant="primary" onPress={() => onPick(system)} />
      </ScrollArea>
    );
  }
  return (
    <ScrollArea>
      <Button label={t('Paste from clipboard')} icon={ClipboardPaste} onPress={pasteDefinition} />
      <TextField
        label={t('PROJ string or WKT')}
        hint={t('For example the text of a .prj file')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={outcome && formatRichText(outcome.errors[0].message, format)}
        onChangeText={onChangeText}
      />
      <Button
        label={t('Read definition')}
        variant="primary"
        onPress={() => setSubmittedText(text)}
      />
    </ScrollArea>
  );
}

import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useSettings, useStore } from '@/features/data';
import { createCalculationPdf } from '@/features/pdf/pdfFiles';
import { useFileExport } from '@/features/sharing/useFileExport';
import { useServices } from '@/services/services';
import { MenuButton } from '@/ui/MenuSheet';
import { useGoBack } from '@/ui/Screen';

import { useCalculationActions } from '../useCalculationActions';
import type { CalculationEditor } from './useCalculationEditor';

interface CalculatorMenuProps {
  editor: CalculationEditor;
  exportDisabledReason: string | null;
  prepareResult: () => Promise<boolean>;
}

export function CalculatorMenu({
  editor,
  exportDisabledReason,
  prepareResult,
}: CalculatorMenuProps): ReactElement {
  const { autosave, getCalculation } = editor;
  const project = useCurrentProject();
  const store = useStore();
  const settings = useSettings();
  const { readAsset } = useServices();
  const exportFile = useFileExport();
  const goBack = useGoBack();
  const { duplicateCalculation, deleteCalculation } = useCalculationActions();

  const exportPdf = async (): Promise<boolean> =>
    (await prepareResult()) &&
    exportFile((jobOptions) =>
      createCalculationPdf(getCalculation(), { project, settings, readAsset, jobOptions }),
    );
  const report = editor.form.values.result?.report;
  const hasCoordinates =
    report?.points.length || report?.sketches.some(({ frame }) => frame.type === 'project');
  const openExport = async (): Promise<void> => {
    if (!(await prepareResult())) return;
    router.push(getProjectRoute(project.id, `export?calculationId=${getCalculation().id}`));
  };
  const openDuplicate = async (): Promise<void> => {
    const isStored = autosave.isSaved && (await store.getCalculation(getCalculation().id));
    const copyId =
      (isStored || (await autosave.saveNow())) && (await duplicateCalculation(getCalculation().id));
    if (copyId) router.replace(getProjectRoute(project.id, `calculation/${copyId}`));
  };
  const leaveAndDelete = async (): Promise<void> => {
    // Saving first lets Undo bring back the latest entries.
    if (!autosave.isSaved && !(await autosave.saveNow())) return;
    await deleteCalculation(getCalculation(), goBack);
  };

  return (
    <MenuButton
      label={t('Calculation menu')}
      title={editor.form.values.title || t('Calculation')}
      items={[
        {
          label: t('Export PDF'),
          detail: t('A computation sheet to check and sign'),
          icon: FileText,
          disabledReason: exportDisabledReason,
          onPress: exportPdf,
        },
        {
          label: t('Export for CAD or GIS'),
          detail: t('The figure and its points as DXF, LandXML, KML and more'),
          icon: Share,
          disabledReason:
            exportDisabledReason ?? (hasCoordinates ? null : t('This result has no coordinates.')),
          onPress: openExport,
        },
        { label: t('Duplicate'), icon: Copy, onPress: openDuplicate },
        { label: t('Delete'), icon: Trash, isDestructive: true, onPress: leaveAndDelete },
      ]}
    />
  );
}

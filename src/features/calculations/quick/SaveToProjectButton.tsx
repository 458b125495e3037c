import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Plus from 'lucide-react-native/icons/plus';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { addProjectWithCodes } from '@/application/codes/addProjectWithCodes';
import { planQuickMove } from '@/application/quick/planQuickMove';
import { t } from '@/core/message';
import { ProjectNameSheet } from '@/features/currentProject/ProjectNameSheet';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { requestAnswer } from '@/features/currentProject/PromptHost';
import { reportWrite, useProjects, useSettings, useStore } from '@/features/data';
import { createProject, type Project, QUICK_PROJECT_ID } from '@/model/project';
import { HeaderButton } from '@/ui/Button';
import { closeKeypad } from '@/ui/keypad/keypadStore';
import { ListRow } from '@/ui/ListRow';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showToast } from '@/ui/overlay/toast';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface SaveToProjectButtonProps {
  calculationId: string;
  /** Stores the calculation as it is on screen. Resolves to whether that succeeded. */
  saveEntries: () => Promise<boolean>;
}

/** Moves a quick calculation into a new or existing project, and opens it there. */
export function SaveToProjectButton({
  calculationId,
  saveEntries,
}: SaveToProjectButtonProps): ReactElement {
  const store = useStore();
  const { units } = useSettings();
  const projects = useProjects().data ?? [];

  const requestNewProject = (): Promise<Project | undefined> =>
    requestAnswer<Project>((close) => {
      let addedProject: Project | undefined;
      const addProject = async (name: string): Promise<void> => {
        const project = createProject(name, units, Date.now());
        await addProjectWithCodes(store, project);
        addedProject = project;
      };
      return (
        <ProjectNameSheet
          title={t('New project')}
          submitLabel={t('Create')}
          saveName={addProject}
          onClose={() => close(addedProject)}
        />
      );
    });

  const requestProject = async (): Promise<Project | undefined> => {
    if (projects.length === 0) return requestNewProject();
    const answer = await requestAnswer<Project | 'new'>((close) => (
      <Sheet title={t('Save to project')} onClose={() => close()}>
        <View>
          <ListRow title={t('New project')} icon={Plus} onPress={() => close('new')} />
          {projects.map((project) => (
            <ListRow
              key={project.id}
              title={project.name}
              icon={Crosshair}
              onPress={() => close(project)}
            />
          ))}
        </View>
        <Text variant="label">
          {t('It is calculated again with the scale factor and tolerances of the project.')}
        </Text>
      </Sheet>
    ));
    return answer === 'new' ? requestNewProject() : answer;
  };

  const moveCalculation = async ({ id, name }: Project): Promise<void> => {
    const move = await runWithProgress(t('Calculating'), (jobOptions) =>
      planQuickMove(store, calculationId, id, jobOptions),
    );
    if (!move) return;
    await store.write(id, move.addition);
    // `replace` would stay inside the quick project's layout, whose route has the same name.
    router.dismissTo('/');
    router.push(getProjectRoute(id, `calculation/${move.copyId}?view=result`));
    await store.write(QUICK_PROJECT_ID, move.removal);
    showToast({ message: t('Saved in {projectName}', { projectName: name }) });
  };

  const saveToProject = async (): Promise<void> => {
    closeKeypad();
    const project = await requestProject();
    if (project && (await saveEntries())) await reportWrite(moveCalculation(project));
  };

  return (
    <HeaderButton
      icon={Save}
      label={t('Save to…')}
      accessibilityLabel={t('Save to project')}
      variant="plain"
      onPress={saveToProject}
    />
  );
}

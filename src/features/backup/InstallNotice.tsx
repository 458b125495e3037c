import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { formatLabel, msg, t } from '@/core/message';
import { useServices } from '@/services/services';
import type { StoragePersistence } from '@/services/storage';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useBackup } from './useBackup';

const INSTALL_STEPS = {
  homeScreen: msg('Tap the browser’s Share button, then Add to Home Screen.'),
  dock: msg('In Safari’s File menu, choose Add to Dock.'),
  menu: msg('Open the browser’s menu and choose Install, or Add to Home screen.'),
};

const STEP_STYLE = { alignItems: 'baseline' } as const;

interface InstallNoticeProps {
  projectIds: readonly string[];
}

function InstallGuide({
  persistence,
  projectIds,
}: InstallNoticeProps & { persistence: StoragePersistence }): ReactElement | null {
  const method = useStore(persistence.installMethod);
  const { backUpProjects, sheet: backupSheet } = useBackup();
  const [isOpen, setIsOpen] = useState(false);
  if (!method) return null;

  const isWebKit = method === 'homeScreen' || method === 'dock';
  const needsTransfer = isWebKit && projectIds.length > 0;
  const steps = [
    needsTransfer && t('Back up your projects and save the file. The installed app starts empty.'),
    method !== 'prompt' && formatLabel(INSTALL_STEPS[method]),
    needsTransfer
      ? t('Open Field Survey from its new icon, choose Restore a backup and pick the file.')
      : t('From now on, open Field Survey from its new icon.'),
  ].filter((step) => step !== false);
  const backupButton = (
    <Button
      label={t('Back up all')}
      variant="primary"
      isExpanded
      onPress={() => backUpProjects(projectIds)}
    />
  );
  return (
    <>
      <Notice
        status={isWebKit ? 'warning' : 'info'}
        title={
          projectIds.length > 0
            ? t('Install the app to keep your work')
            : t('Install the app before real work')
        }
        message={
          isWebKit
            ? t('This browser deletes your projects after seven days without a visit.')
            : t('This browser can delete your projects when the device is short of space.')
        }
      >
        <Button
          label={t('Install the app')}
          onPress={method === 'prompt' ? persistence.promptInstall : () => setIsOpen(true)}
        />
      </Notice>
      {isOpen && (
        <Sheet
          title={t('Install Field Survey')}
          actions={needsTransfer ? backupButton : undefined}
          onClose={() => setIsOpen(false)}
        >
          {steps.map((step, index) => (
            <Row key={step} gap="md" style={STEP_STYLE}>
              <Text variant="heading" color="accent">
                {index + 1}
              </Text>
              <Column isExpanded>
                <Text>{step}</Text>
              </Column>
            </Row>
          ))}
          {backupSheet}
        </Sheet>
      )}
    </>
  );
}

/** Leads the user to install the app where the browser can evict its storage. */
export function InstallNotice(props: InstallNoticeProps): ReactElement | null {
  const { persistence } = useServices();
  return persistence ? <InstallGuide persistence={persistence} {...props} /> : null;
}

import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { Button, IconButton } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { LayerOptions } from './LayerOptions';

/** With `projectId`, its sheet also leads to a download of the area around that project. */
export function LayerButton({ projectId }: { projectId?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={t('Map layers')} icon={Layers} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('Map layers')} onClose={() => setIsOpen(false)}>
          <LayerOptions />
          {projectId !== undefined && (
            <Button
              label={t('Download offline map area')}
              icon={Download}
              onPress={() => {
                setIsOpen(false);
                router.push({ pathname: '/offline-maps', params: { projectId } });
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

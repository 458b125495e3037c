import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { IconButton } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { LayerOptions } from '../../baseMap/LayerOptions';

export function LayerButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={t('Map layers')} icon={Layers} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('Map layers')} onClose={() => setIsOpen(false)}>
          <LayerOptions />
        </Sheet>
      )}
    </>
  );
}

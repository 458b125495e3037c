import { type Label, msg } from '@/core/message';
import type { Annotation } from '@/model/photo';
import type { ChoiceOption } from '@/ui/Choice';

export const ANNOTATION_TOOLS = {
  arrow: { value: 'arrow', label: msg('Arrow'), hint: msg('Tap the tail, then the tip, or drag.') },
  tie: { value: 'tie', label: msg('Tie'), hint: msg('Tap both ends, then enter the distance.') },
  text: { value: 'text', label: msg('Text'), hint: msg('Tap where the text goes.') },
  line: { value: 'line', label: msg('Line'), hint: msg('Tap both ends, or draw freehand.') },
} as const satisfies Record<Annotation['kind'], ChoiceOption<Annotation['kind']> & { hint: Label }>;

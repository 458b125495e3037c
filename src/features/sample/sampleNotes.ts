import { createSketch, planPhotoSave } from '@/application/photos/photoCommands';
import { formatLabel, msg, t } from '@/core/message';
import { createId } from '@/model/id';
import type { Annotation } from '@/model/photo';

import { findByName, listPlottedPoints, type SampleStep } from './sampleStep';

const TOUR_NOTE = {
  title: msg('Things to try'),
  paragraphs: [
    msg(
      'This site is made up. Change anything, and delete the project when you have finished with it. Its grid is in Sydney, so create your own project to try GPS where you are.',
    ),
    msg(
      '1. Open Control loop, change leg 2 from 92.449 to 29.449 and tap Calculate. The app finds the slip; tap Apply to correct it.',
    ),
    msg(
      '2. On the Points tab, add 0.010 to the easting of CP1 and save. The app shows every station, shot and result that moves with it, before anything changes.',
    ),
    msg(
      '3. On the Map tab, tap two points for the bearing and distance, or a line to offset or stake it.',
    ),
    msg('4. Tap Check for what is left to do on site.'),
    msg('5. In the project menu, choose Export, then Plan sheet or DXF.'),
  ],
};

const CONTROL_NOTE = {
  title: msg('Control and datum'),
  paragraphs: [
    msg('Grid: UTM zone 56S. Booked distances are ground distances.'),
    msg('CP1: brass bolt in the traffic island, south-west of the lot.'),
    msg('BM1: cut mark on the headwall, RL 32.267. GPS heights are calibrated on it and CP1.'),
    msg('T1 to T5: nails outside the lot. S1 and S2: pegs, which the earthworks will take out.'),
    msg('M1 to M5: all five old boundary pegs found.'),
  ],
};

const MARK = { x: 0.4, y: 0.62 };
// prettier-ignore
const listTies = (): Annotation[] => [
  { kind: 'line', text: '', distance: null, vertices: [{ x: 0.68, y: 0.08 }, { x: 0.7, y: 0.3 }, { x: 0.76, y: 0.39 }, { x: 0.92, y: 0.42 }] },
  { kind: 'tie', text: t('Kerb'), distance: 15.68, vertices: [{ x: 0.76, y: 0.39 }, MARK] },
  { kind: 'tie', text: t('Lamp post'), distance: 12.41, vertices: [{ x: 0.14, y: 0.4 }, MARK] },
  { kind: 'tie', text: t('Fire hydrant'), distance: 13.07, vertices: [{ x: 0.6, y: 0.9 }, MARK] },
];

export const addNotes: SampleStep = async (context) => {
  const { projectId, times } = context;
  const pointId = findByName(await listPlottedPoints(context), 'CP1').id;
  const put = [TOUR_NOTE, { ...CONTROL_NOTE, pointId }].map(
    ({ title, paragraphs, ...link }, index) => {
      const time = times.updatedAt - index;
      return {
        ...link,
        title: formatLabel(title),
        body: paragraphs.map((paragraph) => formatLabel(paragraph)).join('\n\n'),
        id: createId(),
        projectId,
        createdAt: time,
        updatedAt: time,
      };
    },
  );
  const sketch = {
    ...createSketch({ pointId, noteId: null }),
    caption: t('Ties to CP1'),
    annotations: listTies(),
  };
  return { ...planPhotoSave(sketch), notes: { put } };
};

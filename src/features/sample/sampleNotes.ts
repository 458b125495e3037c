import type { Note } from '@/model/note';

export const SAMPLE_NOTES: Pick<Note, 'title' | 'body'>[] = [
  {
    title: 'Things to try',
    body: [
      'This site is made up. Change anything, and delete the project when you have finished with it. Its grid is in Sydney, so create your own project to try GPS where you are.',
      '1. Open Control loop, change leg 2 from 92.449 to 29.449 and tap Calculate. The app finds the slip; tap Apply to correct it.',
      '2. On the Points tab, add 0.010 to the easting of CP1. The stations, fence and set-out that depend on it are offered for update.',
      '3. Open the plan and tap two points for the bearing and distance between them.',
      '4. Choose Export in the project menu for a DXF or the project report.',
    ].join('\n\n'),
  },
  {
    title: 'Control and datum',
    body: [
      'Grid: UTM zone 56S. Booked distances are ground distances.',
      'CP1: brass bolt in the kerb, south-west of the lot.',
      'BM1: cut mark on the headwall, RL 32.267. GPS heights are calibrated on it.',
      'T1 to T5: nails outside the fence. S1 and S2: pegs, which the earthworks will take out.',
    ].join('\n'),
  },
  {
    title: 'Still to do',
    body: [
      'Boundary: all five old pegs found. Put a marker stake beside each before the plant arrives.',
      'Warehouse: set out W1 to W4 from S2.',
      'Road: CH20 to CH60 are pegged and checked. Carry on from CH80.',
    ].join('\n'),
  },
];

import { type Message, msg } from '@/core/message';
import { type InstrumentSetup, type PointingOffset, type PointingRole } from '@/model/fieldBook';

export const ROLE_LABELS: Record<PointingRole, Message> = {
  shot: msg('Shot'),
  foresight: msg('Foresight'),
  backsight: msg('Backsight'),
  check: msg('Check'),
};

export const OFFSET_LABELS: Record<PointingOffset['kind'], Message> = {
  distance: msg('Distance'),
  angle: msg('Angle'),
  twoPrism: msg('Two prisms'),
  remoteHeight: msg('Remote height'),
};

export const SETUP_METHOD_LABELS: Record<InstrumentSetup['method'], Message> = {
  backsights: msg('Known point'),
  freeStation: msg('Free station'),
  bearing: msg('Given bearing'),
  circle: msg('Oriented circle'),
};

export const TURN_LABELS = { left: msg('Left'), ahead: msg('Ahead'), right: msg('Right') };

import { formatLabel, type Label, msg, t } from '@/core/message';
import { InstrumentError, type InstrumentFault } from '@/formats/instruments/protocols/protocol';

const FAULT_MESSAGES: Record<InstrumentFault, Label> = {
  timeout: msg(
    'No answer in time. Check the aim, and that the protocol and port settings match the instrument.',
  ),
  unreadable: msg("The instrument's answer cannot be read. Check the protocol and port settings."),
  disconnected: msg('The link dropped. Measure again when it is back.'),
  cancelled: msg('Measurement cancelled.'),
  busy: msg('The instrument is busy. Measure again in a moment.'),
  rejected: msg(
    'The instrument refused the command. Check the protocol, and open its measuring screen.',
  ),
  noDistance: msg('No distance. Aim at the prism and check the line of sight.'),
  noAngle: msg('No angle. Level the instrument.'),
  distanceSettings: msg("No distance. Check the instrument's ppm and prism settings."),
  unsupportedUnits: msg(
    'Set the instrument to metres, degrees (DMS) and zenith angles. This app converts them to your units.',
  ),
  other: msg('The instrument reported an error. Look at its display.'),
};

export function describeInstrumentError({ fault, code }: InstrumentError): string {
  const message = FAULT_MESSAGES[fault];
  return code ? t('{message} Code {code}.', { message, code }) : formatLabel(message);
}

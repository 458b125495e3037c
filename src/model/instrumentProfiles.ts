import * as z from 'zod/mini';

export const BAUD_RATES = [1200, 2400, 4800, 9600, 19200, 38400, 57600, 115200, 230400, 460800];
/** Data bits, parity and stop bits. */
export const SERIAL_FRAMINGS = ['8N1', '7E1', '8E1', '7O1'] as const;

const linkSettingsSchema = z.object({
  transportId: z.string(),
  deviceId: z.string(),
  /** Like `framing`, it applies only to a serial port. */
  baudRate: z.number(),
  framing: z.enum(SERIAL_FRAMINGS),
});

const profileSchema = z.object({
  name: z.string(),
  link: linkSettingsSchema,
  /** True for at most one profile of each kind. */
  isActive: z.boolean(),
});

export const receiverProfileSchema = z.extend(profileSchema, {
  /** Metres from the top of the pole to the phase centre. */
  antennaOffset: z.number(),
  /** Null until the receiver's first RTK fix sets it to true, or the user chooses. */
  requiresRtkFix: z.nullable(z.boolean()),
});

export const totalStationProfileSchema = z.extend(profileSchema, {
  protocol: z.nullable(z.enum(['geocom', 'gsiOnline', 'sokkia', 'topcon', 'nikon'])),
  /** The user has compared a reading in this `protocol` with the instrument's display. */
  isVerified: z.boolean(),
  storesOnMeasure: z.boolean(),
});

export type LinkSettings = z.infer<typeof linkSettingsSchema>;
export type SerialSettings = Pick<LinkSettings, 'baudRate' | 'framing'>;
/** What the app remembers about one physical instrument. */
export type InstrumentProfile = z.infer<typeof profileSchema>;
export type ReceiverProfile = z.infer<typeof receiverProfileSchema>;
export type TotalStationProfile = z.infer<typeof totalStationProfileSchema>;
export type ProtocolName = NonNullable<TotalStationProfile['protocol']>;

export interface ProfilesByKind {
  receivers: ReceiverProfile;
  totalStations: TotalStationProfile;
}

export type InstrumentKind = keyof ProfilesByKind;

export function isSameDevice(
  first: Pick<LinkSettings, 'transportId' | 'deviceId'>,
  second: Pick<LinkSettings, 'transportId' | 'deviceId'>,
): boolean {
  return first.transportId === second.transportId && first.deviceId === second.deviceId;
}

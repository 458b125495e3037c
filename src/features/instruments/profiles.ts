import { reportWrite, useSettings } from '@/features/data';
import {
  type InstrumentKind,
  type InstrumentProfile,
  isSameDevice,
  type LinkSettings,
  type ProfilesByKind,
  type SerialSettings,
} from '@/model/instrumentProfiles';
import type { InstrumentDevice } from '@/services/instruments';
import type { Store } from '@/storage/store';

type ProfileLists = { [Kind in InstrumentKind]?: ProfilesByKind[Kind][] };

const PROFILE_DEFAULTS: {
  [Kind in InstrumentKind]: Omit<ProfilesByKind[Kind], keyof InstrumentProfile>;
} = {
  receivers: { antennaOffset: 0, requiresRtkFix: null },
  totalStations: { protocol: null, isVerified: false, storesOnMeasure: true },
};
const DEFAULT_SERIAL_SETTINGS: SerialSettings = { baudRate: 115200, framing: '8N1' };

function listProfiles<Kind extends InstrumentKind>(
  lists: ProfileLists,
  kind: Kind,
): ProfilesByKind[Kind][] {
  return lists[kind] ?? [];
}

function updateProfiles<Kind extends InstrumentKind>(
  store: Store,
  kind: Kind,
  update: (profiles: ProfilesByKind[Kind][]) => InstrumentProfile[],
): Promise<boolean> {
  return reportWrite(
    store.updateSettings((settings) => ({
      ...settings,
      [kind]: update(listProfiles(settings, kind)),
    })),
  );
}

export function useProfiles<Kind extends InstrumentKind>(kind: Kind): ProfilesByKind[Kind][] {
  return listProfiles(useSettings(), kind);
}

export function useActiveProfile<Kind extends InstrumentKind>(
  kind: Kind,
): ProfilesByKind[Kind] | null {
  return useProfiles(kind).find(({ isActive }) => isActive) ?? null;
}

export function updateActiveProfile<Kind extends InstrumentKind>(
  store: Store,
  kind: Kind,
  changes: Partial<ProfilesByKind[Kind]>,
): Promise<boolean> {
  return updateProfiles(store, kind, (profiles) =>
    profiles.map((profile) => (profile.isActive ? { ...profile, ...changes } : profile)),
  );
}

/** A device that was used before keeps its settings. */
export function activateDevice(
  store: Store,
  kind: InstrumentKind,
  transportId: string,
  { id: deviceId, name }: InstrumentDevice,
): Promise<boolean> {
  const link = { transportId, deviceId, ...DEFAULT_SERIAL_SETTINGS };
  return updateProfiles(store, kind, (profiles) => {
    const savedProfile = profiles.find((profile) => isSameDevice(profile.link, link));
    return [
      { ...PROFILE_DEFAULTS[kind], link, ...savedProfile, name, isActive: true },
      ...profiles
        .filter((profile) => profile !== savedProfile)
        .map((profile) => ({ ...profile, isActive: false })),
    ];
  });
}

export function removeProfile(
  store: Store,
  kind: InstrumentKind,
  link: LinkSettings,
): Promise<boolean> {
  return updateProfiles(store, kind, (profiles) =>
    profiles.filter((profile) => !isSameDevice(profile.link, link)),
  );
}

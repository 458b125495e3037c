import { createStore } from 'zustand/vanilla';

import { Connection, type ConnectionState } from '@/features/instruments/Connection';
import { EpochAssembler, type NmeaEpoch, resolveTimeOfDay } from '@/formats/nmea/EpochAssembler';
import { createSentenceReader } from '@/formats/nmea/sentenceReader';
import { isSameDevice, type ReceiverProfile } from '@/model/instrumentProfiles';
import type { FixType } from '@/model/observation';
import type { InstrumentServices } from '@/services/instruments';
import {
  type LocationListener,
  type LocationSample,
  type LocationSource,
} from '@/services/location';

/** Why an open link gives no position: no bytes, no valid sentence, no GGA sentence, or no fix. */
export type StreamFault = 'noData' | 'noNmea' | 'noGga' | 'noFix';

interface ReceiverSessionOptions extends InstrumentServices {
  getMonotonicTime(): number;
  /** The receiver has an RTK fix, and `requiresRtkFix` is null in its profile. */
  onFirstRtkFix(): void;
  /** The link has dropped while no screen shows the position. */
  onUnwatchedDrop(profile: ReceiverProfile): void;
}

/** Allows one missed epoch at 1 Hz. An older position can be metres from the pole. */
const MAX_FIX_AGE_MS = 2500;
/** Screens render at 5 Hz at most, whatever the receiver's rate. */
const PUBLISH_INTERVAL_MS = 200;
const STREAM_CHECK_INTERVAL_MS = 500;
/** A Bluetooth link can stay open on one side only, so a silent one is opened again. */
const SILENCE_TIMEOUT_MS = 15_000;

function createSample(
  epoch: NmeaEpoch,
  antennaOffset: number,
  requiresRtkFix: boolean,
): LocationSample {
  const { latitude, longitude, altitude, geoidSeparation, accuracy } = epoch;
  const { fixType, satelliteCount, pdop, correctionAge } = epoch;
  return {
    coords: {
      latitude,
      longitude,
      altitude: altitude === null ? null : altitude + (geoidSeparation ?? 0),
      accuracy: accuracy.horizontal,
      altitudeAccuracy: accuracy.vertical,
    },
    timestamp: resolveTimeOfDay(epoch.timeOfDay, Date.now()),
    mocked: false,
    receiver: {
      solution: { fixType, satelliteCount, pdop, correctionAge },
      antennaOffset,
      requiresRtkFix,
      isHeightAmbiguous: geoidSeparation === null,
    },
  };
}

/** An NMEA receiver as a location source. Its connection stays open between watches. */
export class ReceiverSession implements LocationSource {
  readonly heightReference = 'ellipsoid';
  readonly maxFixAgeMs = MAX_FIX_AGE_MS;
  readonly connection: Connection;
  readonly faultStore = createStore<StreamFault | null>(() => null);
  private readonly listeners = new Set<LocationListener>();
  private profile: ReceiverProfile | null = null;
  private readSentences = createSentenceReader();
  private assembler = new EpochAssembler();
  /** When each was last received, on the monotonic clock. */
  private receiptTimes = { data: 0, sentence: 0, epoch: 0 };
  private fixType: FixType | null = null;
  private hasGivenRtkFix = false;
  private publishTime = -Infinity;
  private publishTimer: ReturnType<typeof setTimeout> | undefined;
  private checkTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: ReceiverSessionOptions) {
    this.connection = new Connection(options.transports, (text) => this.handleText(text));
    this.connection.store.subscribe(({ status }, previous) =>
      this.handleStatus(status, previous.status),
    );
  }

  get isSimulated(): boolean {
    return this.connection.getTransport()?.isSimulated ?? false;
  }

  /** Null disconnects. */
  setProfile(profile: ReceiverProfile | null): void {
    if (profile === this.profile) return;
    if (!profile || !this.profile || !isSameDevice(profile.link, this.profile.link))
      this.hasGivenRtkFix = false;
    this.profile = profile;
    this.connection.setLink(profile?.link ?? null);
  }

  watchPosition(listener: LocationListener): () => void {
    this.listeners.add(listener);
    listener.onAccessChange('precise');
    return () => void this.listeners.delete(listener);
  }

  /** Ends the validity of the last position. */
  interruptWatches(): void {
    clearTimeout(this.publishTimer);
    for (const listener of this.listeners) listener.onInterruption();
  }

  private handleStatus(
    status: ConnectionState['status'],
    previousStatus: ConnectionState['status'],
  ): void {
    clearInterval(this.checkTimer);
    this.faultStore.setState(null);
    if (status === 'connected') {
      const time = this.options.getMonotonicTime();
      this.receiptTimes = { data: time, sentence: time, epoch: time };
      this.checkTimer = setInterval(() => this.checkStream(), STREAM_CHECK_INTERVAL_MS);
      return;
    }
    this.readSentences = createSentenceReader();
    this.assembler = new EpochAssembler();
    this.fixType = null;
    this.interruptWatches();
    if (status !== 'reconnecting' || previousStatus !== 'connected') return;
    if (this.listeners.size > 0) this.options.playAlarm();
    else if (this.profile) this.options.onUnwatchedDrop(this.profile);
  }

  private handleText(text: string): void {
    const time = this.options.getMonotonicTime();
    this.receiptTimes.data = time;
    let isEpochChanged = false;
    for (const sentence of this.readSentences(text)) {
      this.receiptTimes.sentence = time;
      if (this.assembler.addSentence(sentence)) isEpochChanged = true;
    }
    if (!isEpochChanged) return;
    this.receiptTimes.epoch = time;
    const epoch = this.assembler.getEpoch();
    if (!epoch) return this.reportFault('noFix');

    this.faultStore.setState(null);
    const delayMs =
      epoch.fixType === this.fixType ? this.publishTime + PUBLISH_INTERVAL_MS - time : 0;
    this.setFixType(epoch.fixType);
    clearTimeout(this.publishTimer);
    if (delayMs > 0) this.publishTimer = setTimeout(() => this.publishEpoch(epoch), delayMs);
    else this.publishEpoch(epoch);
  }

  private publishEpoch(epoch: NmeaEpoch): void {
    if (!this.profile) return;
    const { antennaOffset, requiresRtkFix } = this.profile;
    const sample = createSample(epoch, antennaOffset, requiresRtkFix ?? this.hasGivenRtkFix);
    this.publishTime = this.options.getMonotonicTime();
    for (const listener of this.listeners) listener.onSample(sample);
  }

  private setFixType(fixType: FixType | null): void {
    if (this.fixType === 'fixed' && fixType !== 'fixed' && this.listeners.size > 0)
      this.options.playAlarm();
    this.fixType = fixType;
    if (fixType !== 'fixed' || this.hasGivenRtkFix) return;
    this.hasGivenRtkFix = true;
    if (this.profile?.requiresRtkFix === null) this.options.onFirstRtkFix();
  }

  private reportFault(fault: StreamFault): void {
    this.faultStore.setState(fault);
    this.setFixType(null);
    this.interruptWatches();
  }

  private checkStream(): void {
    const time = this.options.getMonotonicTime();
    const { data, sentence, epoch } = this.receiptTimes;
    if (time - data > SILENCE_TIMEOUT_MS) this.connection.reopenChannel();
    else if (time - data > MAX_FIX_AGE_MS) this.reportFault('noData');
    else if (time - sentence > MAX_FIX_AGE_MS) this.reportFault('noNmea');
    else if (time - epoch > MAX_FIX_AGE_MS) this.reportFault('noGga');
  }
}

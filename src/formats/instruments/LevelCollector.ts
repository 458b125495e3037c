import { type RawLevelLine, type RawStaffReading } from './rawSurvey';

/** Groups the readings of a digital level into lines and setups, whatever their order in a setup. */
export class LevelCollector {
  private readonly usedSlots = new Set<number>();

  constructor(private readonly lines: RawLevelLine[]) {}

  startLine(): RawLevelLine {
    const line = { startHeight: null, setups: [] };
    this.lines.push(line);
    return line;
  }

  /** `slot` tells the first and second backsights and foresights apart. A setup has one reading in each. */
  addReading(slot: number, reading: RawStaffReading): void {
    const { setups } = this.lines.at(-1) ?? this.startLine();
    if (setups.length === 0 || (reading.kind !== 'intermediate' && this.usedSlots.has(slot))) {
      setups.push([]);
      this.usedSlots.clear();
    }
    this.usedSlots.add(slot);
    setups[setups.length - 1].push(reading);
  }

  /** Returns false when `height` is neither the start of a line nor the result of a reading. */
  addHeight(name: string, height: number): boolean {
    const line = this.lines.at(-1);
    if (line?.setups.length === 0) {
      line.startHeight = height;
      return true;
    }
    const readings = line?.setups
      .at(-1)
      ?.filter((item) => item.name === name && item.kind !== 'backsight');
    const reading = readings?.at(-1);
    if (reading) reading.recordedHeight = height;
    return reading !== undefined;
  }
}

/** `<` is received, `>` is sent, and `#` is an event of the connection. */
type Direction = '<' | '>' | '#';

interface LogEntry {
  time: number;
  direction: Direction;
  text: string;
}

/** The log holds between one and two pages: several minutes of a receiver at 1 Hz. */
const PAGE_BYTES = 200_000;
const ENTRY_OVERHEAD_BYTES = 64;

/** The most recent traffic of a connection, in bounded memory. */
export class RawLog {
  private previousPage: LogEntry[] = [];
  private page: LogEntry[] = [];
  private pageBytes = 0;

  /** `text` has one character for each byte. */
  addEntry(direction: Direction, text: string): void {
    if (this.pageBytes > PAGE_BYTES) {
      this.previousPage = this.page;
      this.page = [];
      this.pageBytes = 0;
    }
    this.page.push({ time: Date.now(), direction, text });
    this.pageBytes += text.length + ENTRY_OVERHEAD_BYTES;
  }

  /** One line for each entry: its time, its direction, and its bytes as a JSON string. */
  formatEntries(): string {
    return [...this.previousPage, ...this.page]
      .map(
        ({ time, direction, text }) =>
          `${new Date(time).toISOString()} ${direction} ${JSON.stringify(text)}\n`,
      )
      .join('');
  }
}

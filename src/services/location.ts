export interface LocationServices {
  /** Milliseconds on a clock that never goes back. */
  getMonotonicTime(): number;
}

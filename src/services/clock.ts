export interface Clock {
  getNow(): Date;
  /** The device's offset at `instant`, positive east of Greenwich. */
  getUtcOffsetMinutes(instant: Date): number;
}

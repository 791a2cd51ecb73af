/** Stands still until it is set or advanced. */
export class FakeClock {
  #timestamp;

  constructor(instant) {
    this.setTime(instant);
  }

  getCurrentTime() {
    return new Date(this.#timestamp);
  }

  /** `instant` is a Date, or an ISO 8601 string with an offset. */
  setTime(instant) {
    this.#timestamp = new Date(instant).getTime();
  }

  advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    this.#timestamp += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
  }
}

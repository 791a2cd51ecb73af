/** The only source of the current time, so that an entry point or a test can replace it. */
export class Clock {
  getCurrentTime() {
    return new Date();
  }
}

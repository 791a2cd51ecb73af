export class FakeCalendar {
  events = [];

  /** What `addEvents` resolves: added, cancelled, denied or blocked. */
  result = 'added';

  addEvents = async (events) => {
    if (this.result === 'added') this.events.push(...events);
    return this.result;
  };
}

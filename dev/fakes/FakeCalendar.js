export class FakeCalendar {
  events = [];

  /** What `addEvents` resolves: added, denied or blocked. */
  result = 'added';

  addEvents = async (events) => {
    if (this.result === 'added') this.events.push(...events);
    return this.result;
  };
}

import { OFFLINE_DEFAULTS, resolveJobValues, toggleWorkDate } from './jobDraft';

const THURSDAY_MORNING = { date: '2027-02-04', time: '06:15' };
const THURSDAY_EVENING = { date: '2027-02-04', time: '23:30' };
const FRIDAY_EVENING = { date: '2027-02-05', time: '18:00' };
const defaults = { ...OFFLINE_DEFAULTS.ece, startDate: '2027-02-04' };

const createDraft = (overrides) => ({
  startDate: '2027-02-04',
  endDate: '2027-02-04',
  dayOverrides: {},
  dailyStart: '07:30',
  dailyEnd: '15:30',
  scheduleEditedAt: THURSDAY_MORNING,
  ...overrides,
});

describe('resolveJobValues', () => {
  it('starts on the default date, which skips holidays', () => {
    const values = resolveJobValues(null, { ...defaults, startDate: '2027-02-09' }, FRIDAY_EVENING);

    expect(values.startDate).toBe('2027-02-09');
  });

  it('starts on the next weekday when the cached default date has passed', () => {
    expect(resolveJobValues(null, defaults, FRIDAY_EVENING).startDate).toBe('2027-02-08');
  });

  it('moves a shift that has ended since it was chosen', () => {
    const values = resolveJobValues(createDraft(), defaults, THURSDAY_EVENING);

    expect(values).toMatchObject({
      startDate: '2027-02-05',
      endDate: '2027-02-05',
      hasMovedDates: true,
    });
  });

  it('keeps a shift that had already ended when it was chosen', () => {
    const draft = createDraft({ scheduleEditedAt: THURSDAY_EVENING });

    const values = resolveJobValues(draft, defaults, THURSDAY_EVENING);

    expect(values).toMatchObject({ startDate: '2027-02-04', hasMovedDates: false });
  });

  it('starts a partly elapsed range on its next covered day', () => {
    const draft = createDraft({ endDate: '2027-02-12', dayOverrides: { '2027-02-08': false } });

    const values = resolveJobValues(draft, defaults, FRIDAY_EVENING);

    expect(values).toMatchObject({ startDate: '2027-02-09', endDate: '2027-02-12' });
  });
});

describe('toggleWorkDate', () => {
  const draft = createDraft({ endDate: '2027-02-09' });
  const workDates = ['2027-02-04', '2027-02-05', '2027-02-09'];

  it.each([
    ['2027-02-04', { startDate: '2027-02-05' }],
    ['2027-02-09', { endDate: '2027-02-05' }],
    ['2027-02-05', { dayOverrides: { '2027-02-05': false } }],
    ['2027-02-06', { dayOverrides: { '2027-02-06': true } }],
  ])('toggles %s with the changes %j', (date, expectedChanges) => {
    expect(toggleWorkDate(draft, workDates, date)).toEqual(expectedChanges);
  });
});

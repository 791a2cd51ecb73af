import {
  formatDate,
  formatDateList,
  formatDateRange,
  formatDateWithYear,
  formatDistance,
  formatDuration,
  formatHours,
  formatInitials,
  formatLongDate,
  formatMoney,
  formatPhone,
  formatRelativeDate,
  formatRelativeTime,
  formatTime,
  formatTimeRange,
} from './formatters';

describe('date formatters', () => {
  it.each([
    ['Thu 4 Feb', formatDate],
    ['4 Feb 2027', formatDateWithYear],
    ['Thursday 4 February', formatLongDate],
  ])('format 2027-02-04 as "%s" on a device behind UTC', (expected, formatValue) => {
    expect(formatValue('2027-02-04')).toBe(expected);
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-02-03', 'Yesterday'],
    ['2027-02-04', 'Today'],
    ['2027-02-05', 'Tomorrow'],
    ['2027-02-06', 'Sat 6 Feb'],
  ])('formats %s as "%s" on 4 February', (date, expected) => {
    expect(formatRelativeDate(date, '2027-02-04')).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-02-04', 'Thu 4 Feb'],
    ['2027-02-09', 'Thu 4 – Tue 9 Feb'],
    ['2027-03-01', 'Thu 4 Feb – Mon 1 Mar'],
  ])('formats 2027-02-04 to %s as "%s"', (endDate, expected) => {
    expect(formatDateRange('2027-02-04', endDate)).toBe(expected);
  });
});

describe('formatDateList', () => {
  it.each([
    [[], ''],
    [['2027-02-04'], 'Thu 4 Feb'],
    [['2027-02-04', '2027-02-05', '2027-02-09'], 'Thu 4, Fri 5 and Tue 9 Feb'],
    [['2027-02-25', '2027-02-26', '2027-03-01'], 'Thu 25, Fri 26 Feb and Mon 1 Mar'],
  ])('formats %j as "%s"', (dates, expected) => {
    expect(formatDateList(dates)).toBe(expected);
  });

  it('summarises more than four dates as a range with a count', () => {
    const dates = ['2027-02-04', '2027-02-05', '2027-02-09', '2027-02-10', '2027-02-11'];

    expect(formatDateList(dates)).toBe('Thu 4 – Thu 11 Feb (5 days)');
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 am'],
    ['06:15', '6:15 am'],
    ['12:00', '12:00 pm'],
    ['23:30', '11:30 pm'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatTime(time)).toBe(expected);
  });
});

describe('formatTimeRange', () => {
  it('joins both times with an en dash', () => {
    expect(formatTimeRange('07:30', '15:30')).toBe('7:30 am – 3:30 pm');
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2027-02-04T12:05:00Z', 'Just now'],
    ['2027-02-04T11:59:01Z', 'Just now'],
    ['2027-02-04T11:57:00Z', '3 min ago'],
    ['2027-02-04T06:30:00Z', '5 h ago'],
    ['2027-02-03T12:00:00Z', '1 day ago'],
  ])('formats %s as "%s" at noon UTC on 4 February', (instant, expected) => {
    expect(formatRelativeTime(instant, new Date('2027-02-04T12:00:00Z'))).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [-5, '0 min'],
    [45, '45 min'],
    [72, '1 h 12 min'],
    [120, '2 h'],
    [3010, '2 days'],
  ])('formats %d minutes as "%s"', (totalMinutes, expected) => {
    expect(formatDuration(totalMinutes)).toBe(expected);
  });
});

describe('formatHours', () => {
  it.each([
    [60, '1 hour'],
    [870, '14.5 hours'],
    [440, '7.33 hours'],
    [72_000, '1,200 hours'],
  ])('formats %d minutes as "%s"', (totalMinutes, expected) => {
    expect(formatHours(totalMinutes)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it('keeps one decimal place for a whole number', () => {
    expect(formatDistance(4)).toBe('4.0 km');
  });
});

describe('formatMoney', () => {
  it.each([
    [3600, '$36'],
    [3650, '$36.50'],
    [123405, '$1,234.05'],
  ])('formats %d cents as %s', (cents, expected) => {
    expect(formatMoney(cents)).toBe(expected);
  });
});

describe('formatPhone', () => {
  it.each([
    ['+6421123456', '021 123 456'],
    ['+64211234567', '021 123 4567'],
    ['+642102345678', '021 0234 5678'],
    ['+6495550123', '09 555 0123'],
    ['+64800123456', '0800 123 456'],
    ['+61412345678', '+61412345678'],
  ])('formats %s as "%s"', (phone, expected) => {
    expect(formatPhone(phone)).toBe(expected);
  });
});

describe('formatInitials', () => {
  it.each([
    ['Mere', 'M'],
    ['  mere  te   paki ', 'MP'],
    ['āwhina Ōtene', 'ĀŌ'],
    ['A\u0304whina Paki', 'A\u0304P'],
    ['ʻAna ’Ofa', 'AO'],
    ['李 明', '李明'],
    ['𠮷田 花子', '𠮷花'],
    ['Mere Paki 🌿', 'MP'],
    ['', ''],
  ])('formats "%s" as "%s"', (name, expected) => {
    expect(formatInitials(name)).toBe(expected);
  });
});

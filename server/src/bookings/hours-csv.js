import { stringify } from 'csv-stringify/sync';

const COLUMNS_BY_ROLE = {
  teacher: ['Date', 'Start', 'Finish', 'Provider', 'Age group', 'Hours', 'Hourly rate'],
  provider_admin: [
    'Date',
    'Start',
    'Finish',
    'Teacher',
    'Qualified',
    'Registration number',
    'Age group',
    'Hours',
    'Hourly rate',
  ],
};

const convertToRecord = (shift) => ({
  Date: shift.workDate,
  Start: shift.startTime,
  Finish: shift.endTime,
  Provider: shift.organisationName,
  Teacher: shift.teacherName,
  Qualified: shift.qualified ? 'Yes' : 'No',
  'Registration number': shift.registrationNo,
  'Age group': shift.ageGroup,
  Hours: Number((shift.minutes / 60).toFixed(2)),
  'Hourly rate': shift.hourlyRateCents && (shift.hourlyRateCents / 100).toFixed(2),
});

/** Excel needs the byte order mark to read UTF-8, and would run a cell that starts with `=`. */
export const formatHoursCsv = (role, shifts) =>
  stringify(shifts.map(convertToRecord), {
    columns: COLUMNS_BY_ROLE[role],
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quote_record_delimiter: true,
  });

import { createTeacher } from '../../../test/factories/users';
import { formatBookingSection, formatGreeting } from './teacherLabels';

describe('formatGreeting', () => {
  it.each([
    ['06:15', 'Mōrena, Mere'],
    ['12:00', 'Kia ora, Mere'],
    ['23:30', 'Ahiahi mārie, Mere'],
  ])('at %s in Auckland returns %j', (time, expectedGreeting) => {
    expect(formatGreeting(createTeacher(), new Date(`2027-02-04T${time}+13:00`))).toBe(
      expectedGreeting,
    );
  });
});

describe('formatBookingSection on Thursday 4 February', () => {
  it.each([
    ['2027-02-04', 'Today'],
    ['2027-02-07', 'This week'],
    ['2027-02-08', 'Next week'],
    ['2027-02-14', 'Next week'],
    ['2027-02-15', 'Later'],
  ])('puts %s under %j', (date, expectedTitle) => {
    expect(formatBookingSection(date, '2027-02-04')).toBe(expectedTitle);
  });
});

import { getScheduleState } from '../../../tools/booth/openingHours';

const getStateAt = (localTime, openingHours, lastDate = '2027-06-13') =>
  getScheduleState(
    { date: '2027-06-12', lastDate, openingHours },
    'America/Los_Angeles',
    `2027-06-${localTime}:00-07:00`,
  );

test.each([
  ['12T09:59', 'outside_hours'],
  ['12T10:00', 'open'],
  ['12T21:59', 'open'],
  ['12T22:00', 'outside_hours'],
  ['13T22:00', 'finished'],
  ['14T12:00', 'finished'],
])('hours of 10:00 to 22:00 on June %s are %s', (localTime, expectedState) => {
  expect(getStateAt(localTime, { opensAt: '10:00', closesAt: '22:00' })).toBe(expectedState);
});

test.each([
  ['13T01:59', 'open'],
  ['13T02:00', 'outside_hours'],
  ['14T01:59', 'open'],
  ['14T02:00', 'finished'],
  ['14T21:00', 'finished'],
])('hours of 20:00 to 02:00 on June %s are %s', (localTime, expectedState) => {
  expect(getStateAt(localTime, { opensAt: '20:00', closesAt: '02:00' })).toBe(expectedState);
});

test('with no last day, the hours repeat', () => {
  expect(getStateAt('30T12:00', { opensAt: '10:00', closesAt: '22:00' }, null)).toBe('open');
});

test('with no hours, midnight of the last day does not close a running booth', () => {
  expect(getStateAt('14T00:30', null)).toBe('open');
});

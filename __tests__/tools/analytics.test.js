import { listActiveHours } from '../../tools/analytics';

test.each([
  ['fill a quiet hour', { 18: 1, 20: 1 }, [18, 19, 20]],
  ['run past midnight', { 0: 1, 1: 1, 22: 1 }, [22, 23, 0, 1]],
  ['can be one', { 9: 1 }, [9]],
  ['can be none', {}, []],
])('the active hours %s', (_, countsByHour, expected) => {
  expect(listActiveHours(countsByHour)).toEqual(expected);
});

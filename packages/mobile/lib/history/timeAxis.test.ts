import { getTimeTicks } from './timeAxis';

test.each([
  ['2026-09-29', '2026-12-31', ['2026-10', '2026-11', '2026-12']],
  ['1930-12-31', '1931-12-31', ['1931-01', '1931-04', '1931-07', '1931-10']],
  ['1925-12-15', '2026-12-31', ['1940-01', '1960-01', '1980-01', '2000-01', '2020-01']],
])('the ticks from %s to %s are round months or years', (startDate, endDate, expected) => {
  const months = getTimeTicks(startDate, endDate).map((time) =>
    new Date(time).toISOString().slice(0, 7),
  );

  expect(months).toEqual(expected);
});

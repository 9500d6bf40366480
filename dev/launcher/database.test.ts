import { maskPassword } from './database';

it.each([
  ['postgresql://ada:secret@db/stocks', 'postgresql://ada:***@db/stocks'],
  ['postgresql://db/stocks?password=secret', 'postgresql://db/stocks?password=***'],
])('masks the password of %s', (databaseUrl, expected) => {
  expect(maskPassword(databaseUrl)).toBe(expected);
});

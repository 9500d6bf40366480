import { fitHeader } from './fitHeader';

test.each([
  [130, { name: 'Consumer Staples', fontSize: 10.5 }],
  [100, { name: 'Staples', fontSize: 10.5 }],
  [40, { name: 'Staples', fontSize: 10.5 }],
  [32, { name: 'Staples', fontSize: 9 }],
  [26, { name: 'Stapl…', fontSize: 8.5 }],
  [10, null],
])('a header of %d pt reads %j', (width, expectedHeader) => {
  expect(
    fitHeader(['Consumer Staples', 'Staples'], ' +1.00%', width, (text) => text.length / 2),
  ).toEqual(expectedHeader);
});

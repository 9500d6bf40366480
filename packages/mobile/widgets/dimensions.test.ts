import { getStandardDimensions } from './dimensions';

it.each([
  { screen: { width: 390, height: 844 }, expected: { width: 338, height: 354 } },
  { screen: { width: 375, height: 667 }, expected: { width: 321, height: 324 } },
  { screen: { width: 744, height: 1133 }, expected: { width: 305.5, height: 305.5 } },
  { screen: { width: 1366, height: 1024 }, expected: { width: 378.5, height: 378.5 } },
])("gives a large widget Apple's dimensions on $screen", ({ screen, expected }) => {
  expect(getStandardDimensions('large', screen)).toMatchObject(expected);
});

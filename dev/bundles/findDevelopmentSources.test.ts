import { findDevelopmentSources } from './findDevelopmentSources';

describe('findDevelopmentSources', () => {
  it.each([
    '/dev/entry.ts',
    '/packages/mobile/test/fakes/createFakeBilling.ts',
    '/packages/mobile/lib/plan/limits.test.ts',
  ])('reports %s', (source) => {
    expect(findDevelopmentSources([source])).toEqual([source]);
  });

  it.each(['/packages/mobile/index.tsx', '/node_modules/expo/src/dev/index.ts'])(
    'accepts %s',
    (source) => {
      expect(findDevelopmentSources([source])).toEqual([]);
    },
  );
});

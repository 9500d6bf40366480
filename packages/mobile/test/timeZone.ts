import { runInThisContext } from 'node:vm';

// A test's `process.env` is a copy, so a change of `TZ` there does not reach `Date` and `Intl`.
const environment = runInThisContext('process.env') as Record<string, string | undefined>;
const originalTimeZone = environment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete environment.TZ;
  else environment.TZ = originalTimeZone;
});

/** Sets the device's time zone until the end of the test. */
export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

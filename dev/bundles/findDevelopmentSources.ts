const DEVELOPMENT_SOURCE = /^\/?((dev|e2e|bench|packages\/mobile\/test)\/|packages\/.*\.test\.)/;

/** Returns those of a source map's `sources`, relative to the repository, that must not ship. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
}

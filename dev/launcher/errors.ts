/** A problem that the developer can fix. Its message is one line that says how. */
export class PrerequisiteError extends Error {}

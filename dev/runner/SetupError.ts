/** A missing prerequisite. Its message says what to do, and is printed without a stack trace. */
export class SetupError extends Error {}

/**
 * Handles the failure to delete a file that no row refers to. The learner's action has succeeded,
 * and the next launch deletes the file.
 */
export function ignoreCleanupError(): void {}

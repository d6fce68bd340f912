/** A write failed and was rolled back. */
export class SaveError extends Error {
  constructor(cause: unknown) {
    super('the write failed and was rolled back', { cause });
    this.name = 'SaveError';
  }
}

/** The database has a schema version that this release does not know. It is left untouched. */
export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${databaseVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** A profile's stored JSON does not match its schema. Its rows are left untouched. */
export class UnreadableProfileError extends Error {
  constructor(profileId: string, cause: unknown) {
    super(`stored JSON of profileId ${profileId} does not match its schema`, { cause });
    this.name = 'UnreadableProfileError';
  }
}

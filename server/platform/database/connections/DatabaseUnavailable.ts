/** The database cannot do any such work just now, and may well do it later. */
export class DatabaseUnavailable extends Error {
  override readonly name = 'DatabaseUnavailable';

  constructor(override readonly cause: Error) {
    super('The database is unavailable.');
  }
}

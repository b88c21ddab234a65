import { afterAll, beforeEach } from 'vitest';
import { MONDAY_MORNING, startSchool, type School, type SchoolOptions } from './school';

/** One school for a Vitest file. Each test starts on Monday morning and makes its own people. */
export async function useSchool(options?: SchoolOptions): Promise<School> {
  const school = await startSchool(options);
  beforeEach(() => school.clock.set(MONDAY_MORNING));
  afterAll(() => school.close());
  return school;
}

import type { Audience, Role } from '../../src/types/route';

export interface Caller {
  id: string;
  role: Role;
  /** The role, or `applicant` for a therapist who is not approved. */
  audience: Audience;
  signInId: string;
}

import { randomUUID } from 'node:crypto';

import type { HairProfile, User } from '@/api/schema';

export function createUser(overrides: Partial<User> = {}): User {
  const id = randomUUID();
  const email = `member-${id.slice(0, 8)}@example.com`;
  return { id, email, displayName: 'member', isEditor: false, ...overrides };
}

/** No scoring rule applies to the default profile, so every product scores 60. */
export function createProfile(overrides: Partial<HairProfile> = {}): HairProfile {
  return {
    curlPattern: '3A',
    porosity: 'medium',
    density: 'medium',
    thickness: 'medium',
    scalp: 'balanced',
    goals: ['volume'],
    avoid: [],
    customAvoid: [],
    ...overrides,
  };
}

import type { Account } from './account.schema.js';
import type { ProfileRow } from './users.tables.js';

/** `analysis` provides it, because a clinic analysis or a photo can be the source. */
export abstract class SkinTraitsResolver {
  abstract getSkinTraits(userId: string, profile: ProfileRow | null): Account['skin'];
}

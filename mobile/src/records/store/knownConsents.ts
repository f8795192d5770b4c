import type { RecordDatabase } from '@/services';

/** The last opt-in of `userId` that this phone has seen. Whatever arrives later is known to follow it. */
type KnownConsent = {
  userId: string;
  consentId: string;
  /** The inbox's entries when this phone first saw the opt-in. They may have arrived before it. */
  earlierEntryIds: string[];
};

/** Does nothing when `consentId` is already stored. */
export async function upsertKnownConsent(
  database: RecordDatabase,
  { userId, consentId, earlierEntryIds }: KnownConsent,
): Promise<void> {
  await database.runAsync(
    `REPLACE INTO known_consents (user_id, consent_id, earlier_entry_ids_json)
     SELECT ?1, ?2, ?3 WHERE ?2 NOT IN (SELECT consent_id FROM known_consents)`,
    [userId, consentId, JSON.stringify(earlierEntryIds)],
  );
}

/**
 * Returns the opt-in of `ownerId` that is known to precede the inbox entry, or null. For a null `ownerId` it is
 * the last one of any user, which covers the record only if that user adds it to their account.
 */
export async function selectPrecedingConsentId(
  database: RecordDatabase,
  ownerId: string | null,
  entryId: string,
): Promise<string | null> {
  const [row] = await database.getAllAsync<{ consentId: string; earlierEntryIdsJson: string }>(
    `SELECT consent_id AS consentId, earlier_entry_ids_json AS earlierEntryIdsJson FROM known_consents
     WHERE ?1 IS NULL OR user_id = ?1 ORDER BY id DESC LIMIT 1`,
    [ownerId],
  );
  if (!row) return null;

  const earlierEntryIds: string[] = JSON.parse(row.earlierEntryIdsJson);
  return earlierEntryIds.includes(entryId) ? null : row.consentId;
}

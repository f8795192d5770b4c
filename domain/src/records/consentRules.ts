import { RuleViolationError } from '../common';
import type { User } from '../users';
import type { SampleUploadOptions, ServerRecord } from './serverRecord';

type Consent = Pick<User, 'healthSyncConsent' | 'healthSyncConsentChangedAt'>;

/** Opting in covers only what arrives or is requested afterwards. */
export function isCoveredByConsent(consent: Consent, requestedAt: string): boolean {
  return consent.healthSyncConsent && requestedAt >= (consent.healthSyncConsentChangedAt ?? requestedAt);
}

export function assertCanUploadSamples(
  { healthSyncConsent }: Pick<User, 'healthSyncConsent'>,
  record: Pick<ServerRecord, 'healthIncluded' | 'sampleDeletionCount'>,
  { restore = false, deletionCount = record.sampleDeletionCount }: SampleUploadOptions,
): void {
  if (!healthSyncConsent) {
    throw new RuleViolationError('consent_required', 'Turn on heart rate and GPS upload first.');
  }

  const isDeleted = !record.healthIncluded && record.sampleDeletionCount > 0;
  const isRequestedAfterDeletion = restore && deletionCount >= record.sampleDeletionCount;
  if (isDeleted && !isRequestedAfterDeletion) {
    throw new RuleViolationError(
      'samples_deleted',
      'You deleted this heart rate and GPS data from the server.',
    );
  }
}

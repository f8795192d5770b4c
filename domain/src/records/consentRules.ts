import { RuleViolationError } from '../common';
import type { User } from '../users';
import type { SampleUploadOptions, ServerRecord } from './serverRecord';

type Consent = Pick<User, 'healthSyncConsent' | 'healthSyncConsentId'>;

/**
 * Opting in covers only what arrives or is requested afterwards. `consentId` is the opt-in that the phone had
 * seen by then, which proves the order without comparing two clocks.
 */
export function isCoveredByConsent(consent: Consent, consentId: string): boolean {
  return consent.healthSyncConsent && consent.healthSyncConsentId === consentId;
}

export function assertCanUploadSamples(
  consent: Consent,
  record: Pick<ServerRecord, 'healthIncluded' | 'sampleDeletionCount'>,
  { consentId, restore = false, deletionCount = record.sampleDeletionCount }: SampleUploadOptions,
): void {
  const hasConsent = consentId ? isCoveredByConsent(consent, consentId) : consent.healthSyncConsent;
  if (!hasConsent) {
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

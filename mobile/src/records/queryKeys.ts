export const recordKeys = {
  /** Queries under this key are refetched after each commit to the record store. */
  all: ['records'] as const,
  list: ['records', 'list'] as const,
  detail: (recordId: string) => ['records', 'detail', recordId] as const,
  ofMatch: (matchId: string) => ['records', 'ofMatch', matchId] as const,
  samples: (recordId: string, hasSamples: boolean) => ['recordSamples', recordId, hasSamples] as const,
  watchStatus: ['watch', 'status'] as const,
};

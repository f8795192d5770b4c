export async function seedMatches(..._arguments: unknown[]): Promise<never> {
  return undefined as never;
}

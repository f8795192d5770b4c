export async function seedTeams(..._arguments: unknown[]): Promise<never> {
  return undefined as never;
}

export async function seedFormations(..._arguments: unknown[]): Promise<never> {
  return undefined as never;
}

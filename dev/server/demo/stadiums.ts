export async function seedStadiums(..._arguments: unknown[]): Promise<never> {
  return undefined as never;
}

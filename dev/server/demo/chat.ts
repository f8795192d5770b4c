export async function seedChat(..._arguments: unknown[]): Promise<never> {
  return undefined as never;
}

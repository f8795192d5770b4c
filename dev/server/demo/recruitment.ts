export async function seedRecruitment(..._arguments: unknown[]): Promise<never> {
  return undefined as never;
}

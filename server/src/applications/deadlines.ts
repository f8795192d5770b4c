import type { ServiceContext } from '../context';

export async function settleDueMatches(_context: ServiceContext): Promise<void> {}

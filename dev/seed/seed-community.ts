import type { ServerContext } from '@functions/platform/context'

export async function seedCommunity(_context: ServerContext): Promise<void> {}

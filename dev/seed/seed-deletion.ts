import type { ServerContext } from '@functions/platform/context'

export async function seedDeletion(_context: ServerContext): Promise<void> {}

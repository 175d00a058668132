import type { ServerContext } from '@functions/platform/context'

export async function seedNews(_context: ServerContext): Promise<void> {}

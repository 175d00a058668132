import type { ServerContext } from '@functions/platform/context'

export async function seedAds(_context: ServerContext): Promise<void> {}

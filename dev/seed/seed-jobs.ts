import type { ServerContext } from '@functions/platform/context'

export async function seedJobs(_context: ServerContext): Promise<void> {}

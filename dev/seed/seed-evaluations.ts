import type { ServerContext } from '@functions/platform/context'

export async function seedEvaluations(_context: ServerContext): Promise<void> {}

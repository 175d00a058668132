import type { ServerContext } from '@functions/platform/context'

export async function seedSurveys(_context: ServerContext): Promise<void> {}

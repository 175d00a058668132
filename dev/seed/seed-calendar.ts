import type { ServerContext } from '@functions/platform/context'

export async function seedCalendar(_context: ServerContext): Promise<void> {}

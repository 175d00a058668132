import type { ServerContext } from '@functions/platform/context'

import { seedMembers } from './seed-members'
import { seedMessaging } from './seed-messaging'

export async function seedDatabase(context: ServerContext): Promise<void> {
	await seedMembers(context)
	await seedMessaging(context)
}

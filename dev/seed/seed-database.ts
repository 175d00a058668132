import type { ServerContext } from '@functions/platform/context'

import { seedAds } from './seed-ads'
import { seedCalendar } from './seed-calendar'
import { seedCommunity } from './seed-community'
import { seedDeletion } from './seed-deletion'
import { seedEvaluations } from './seed-evaluations'
import { seedJobs } from './seed-jobs'
import { seedMembers } from './seed-members'
import { seedMessaging } from './seed-messaging'
import { seedNews } from './seed-news'
import { seedSurveys } from './seed-surveys'

const DOMAIN_SEEDS = [
	seedMessaging,
	seedCommunity,
	seedJobs,
	seedCalendar,
	seedNews,
	seedAds,
	seedEvaluations,
	seedSurveys,
	seedDeletion
]

export async function seedDatabase(context: ServerContext): Promise<void> {
	await seedMembers(context)
	await Promise.all(DOMAIN_SEEDS.map(seedDomain => seedDomain(context)))
}

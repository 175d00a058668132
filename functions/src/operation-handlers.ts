import type { OPERATIONS } from '@core/api/operations'

import { accountHandlers } from './account/account.handlers'
import { adsHandlers } from './ads/ads.handlers'
import { calendarHandlers } from './calendar/calendar.handlers'
import { communityHandlers } from './community/community.handlers'
import { credentialsHandlers } from './credentials/credentials.handlers'
import { deletionHandlers } from './deletion/deletion.handlers'
import { evaluationsHandlers } from './evaluations/evaluations.handlers'
import { jobsHandlers } from './jobs/jobs.handlers'
import { mediaHandlers } from './media/media.handlers'
import { membersHandlers } from './members/members.handlers'
import { messagingHandlers } from './messaging/messaging.handlers'
import { moderationHandlers } from './moderation/moderation.handlers'
import { newsHandlers } from './news/news.handlers'
import type { DomainHandlers } from './platform/domain-request'
import { settingsHandlers } from './settings/settings.handlers'
import { surveysHandlers } from './surveys/surveys.handlers'

export const OPERATION_HANDLERS: DomainHandlers<typeof OPERATIONS> = {
	...accountHandlers,
	...credentialsHandlers,
	...mediaHandlers,
	...messagingHandlers,
	...communityHandlers,
	...jobsHandlers,
	...calendarHandlers,
	...newsHandlers,
	...adsHandlers,
	...evaluationsHandlers,
	...surveysHandlers,
	...deletionHandlers,
	...membersHandlers,
	...moderationHandlers,
	...settingsHandlers
}

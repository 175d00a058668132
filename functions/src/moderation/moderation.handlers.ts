import type { moderationContract } from '@core/moderation/moderation.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { dismissReports, removeReportedContent } from './close-report-case'
import { createReport } from './create-report'
import { getModerationOverview } from './moderation-overview'
import { banAuthor } from './posting-ban'
import { getReportCase, listReportCases } from './report-queue'
import { resolveAuthor } from './reported-author'

export const moderationHandlers: DomainHandlers<typeof moderationContract> = {
	createReport,
	getModerationOverview,
	listReportCases,
	getReportCase,
	dismissReports,
	removeReportedContent,
	banAuthor,
	resolveAuthor
}

import { consoleAdsStrings } from '@admin/pages/ads/ads.strings'
import { consoleAuditLogStrings } from '@admin/pages/audit-log/audit-log.strings'
import { consoleDeletionRequestsStrings } from '@admin/pages/deletion-requests/deletion-requests.strings'
import { consoleEvaluationsStrings } from '@admin/pages/evaluations/evaluations.strings'
import { consoleEventsStrings } from '@admin/pages/events/events.strings'
import { consoleMembersStrings } from '@admin/pages/members/members.strings'
import { consoleNewsChannelsStrings } from '@admin/pages/news-channels/news-channels.strings'
import { consoleRecruitersStrings } from '@admin/pages/recruiters/recruiters.strings'
import { consoleSurveysStrings } from '@admin/pages/surveys/surveys.strings'

import { consoleStrings } from './console.strings'

/** Kept out of `core`, so that the phone bundle does not carry them. */
export const CONSOLE_NAMESPACES = {
	console: consoleStrings,
	consoleAds: consoleAdsStrings,
	consoleAuditLog: consoleAuditLogStrings,
	consoleDeletionRequests: consoleDeletionRequestsStrings,
	consoleEvaluations: consoleEvaluationsStrings,
	consoleEvents: consoleEventsStrings,
	consoleMembers: consoleMembersStrings,
	consoleNewsChannels: consoleNewsChannelsStrings,
	consoleRecruiters: consoleRecruitersStrings,
	consoleSurveys: consoleSurveysStrings
}

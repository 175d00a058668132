import { consoleAdsStrings } from '../pages/ads/ads.strings'
import { consoleAuditLogStrings } from '../pages/audit-log/audit-log.strings'
import { consoleDeletionRequestsStrings } from '../pages/deletion-requests/deletion-requests.strings'
import { consoleEvaluationsStrings } from '../pages/evaluations/evaluations.strings'
import { consoleEventsStrings } from '../pages/events/events.strings'
import { consoleMembersStrings } from '../pages/members/members.strings'
import { consoleNewsChannelsStrings } from '../pages/news-channels/news-channels.strings'
import { consoleRecruitersStrings } from '../pages/recruiters/recruiters.strings'
import { consoleSurveysStrings } from '../pages/surveys/surveys.strings'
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

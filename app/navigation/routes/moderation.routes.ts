import { CredentialQueueScreen } from '@/components/screens/credential-queue/CredentialQueueScreen'
import { CredentialReviewScreen } from '@/components/screens/credential-review/CredentialReviewScreen'
import { ModerationScreen } from '@/components/screens/moderation/ModerationScreen'
import { ReportCaseScreen } from '@/components/screens/report-case/ReportCaseScreen'
import { ReportQueueScreen } from '@/components/screens/report-queue/ReportQueueScreen'

import type { RouteTable } from '../route-table'

export type ModerationRouteParams = {
	Moderation: undefined
	ReportQueue: undefined
	ReportCase: { caseId: string }
	CredentialQueue: undefined
	CredentialReview: { credentialId: string }
}

export const moderationRoutes: RouteTable<ModerationRouteParams> = {
	Moderation: { component: ModerationScreen, audiences: ['moderator'] },
	ReportQueue: { component: ReportQueueScreen, audiences: ['moderator'] },
	ReportCase: { component: ReportCaseScreen, audiences: ['moderator'] },
	CredentialQueue: { component: CredentialQueueScreen, audiences: ['moderator'] },
	CredentialReview: { component: CredentialReviewScreen, audiences: ['moderator'] }
}

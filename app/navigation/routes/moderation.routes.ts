import { CredentialQueueScreen } from '@/components/screens/credential-queue/CredentialQueueScreen'
import { CredentialReviewScreen } from '@/components/screens/credential-review/CredentialReviewScreen'

import type { RouteTable } from '../route-table'

export type ModerationRouteParams = {
	CredentialQueue: undefined
	CredentialReview: { credentialId: string }
}

export const moderationRoutes: RouteTable<ModerationRouteParams> = {
	CredentialQueue: { component: CredentialQueueScreen, audiences: ['moderator'] },
	CredentialReview: { component: CredentialReviewScreen, audiences: ['moderator'] }
}

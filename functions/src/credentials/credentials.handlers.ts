import type { credentialsContract } from '@core/credentials/credentials.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { getCredentialReview, listCredentials } from './credential-queue'
import { approveCredential, rejectCredential } from './decide-credential'
import { submitCredential } from './submit-credential'

export const credentialsHandlers: DomainHandlers<typeof credentialsContract> = {
	submitCredential,
	listCredentials,
	getCredentialReview,
	approveCredential,
	rejectCredential
}

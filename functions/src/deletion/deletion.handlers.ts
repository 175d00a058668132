import type { deletionContract } from '@core/deletion/deletion.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { deleteAccountNow, listDeletionRequests } from './deletion-queue'
import { cancelDeletion, getDeletionRequest, requestDeletion } from './own-deletion-request'

export const deletionHandlers: DomainHandlers<typeof deletionContract> = {
	requestDeletion,
	getDeletionRequest,
	cancelDeletion,
	listDeletionRequests,
	deleteAccountNow
}

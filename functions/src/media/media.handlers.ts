import type { mediaContract } from '@core/media/media.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { createUpload } from './create-upload'
import { getSharedImageUrls } from './shared-image-urls'

export const mediaHandlers: DomainHandlers<typeof mediaContract> = {
	createUpload,
	getSharedImageUrls
}

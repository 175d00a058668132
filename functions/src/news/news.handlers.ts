import type { newsContract } from '@core/news/news.contract'

import type { DomainHandlers } from '../platform/domain-request'
import {
	deleteNewsChannel,
	importNewsChannel,
	listNewsChannels,
	saveNewsChannel
} from './edit-channels'

export const newsHandlers: DomainHandlers<typeof newsContract> = {
	listNewsChannels,
	saveNewsChannel,
	deleteNewsChannel,
	importNewsChannel
}

import type { newsContract } from '@core/news/news.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const newsHandlers: DomainHandlers<typeof newsContract> = {}

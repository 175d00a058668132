import type { adsContract } from '@core/ads/ads.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { deleteAd, listAds, saveAd } from './edit-ads'

export const adsHandlers: DomainHandlers<typeof adsContract> = { listAds, saveAd, deleteAd }

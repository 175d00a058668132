import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import type { AdWithImageUrl } from './ad'
import { adInputSchema } from './ad.schema'

const adIdInput = z.object({ adId: idSchema })

export const adsContract = {
	/** The ad whose last day is nearest to today comes first. */
	listAds: {
		access: 'moderator',
		input: z.object({ hasEnded: z.boolean(), cursor: cursorSchema }),
		output: z.custom<Page<AdWithImageUrl>>()
	},
	saveAd: {
		access: 'moderator',
		input: adIdInput.extend({ details: adInputSchema }),
		output: z.void()
	},
	deleteAd: { access: 'moderator', input: adIdInput, output: z.void() }
} satisfies DomainContract

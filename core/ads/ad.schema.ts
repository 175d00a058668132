import { z } from 'zod'

import { LIMITS } from '../limits'
import { mediaPathSchema } from '../media/media-path'
import { createLineSchema, httpUrlSchema } from '../text/text.schema'
import { AD_PLACEMENTS } from './ad'

export const AD_TITLE_LENGTH = 60

export const adInputSchema = z
	.object({
		placement: z.enum(AD_PLACEMENTS),
		advertiser: createLineSchema({ max: LIMITS.organizationNameLength }),
		title: createLineSchema({ max: AD_TITLE_LENGTH }),
		imagePath: mediaPathSchema,
		targetUrl: httpUrlSchema,
		activeFrom: z.iso.date(),
		activeTo: z.iso.date()
	})
	.refine(({ activeFrom, activeTo }) => activeTo >= activeFrom, {
		path: ['activeTo'],
		message: 'activeTo must not be before activeFrom',
		params: { errorCode: 'ad-ends-before-start' }
	})

export type AdInput = z.output<typeof adInputSchema>

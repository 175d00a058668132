import { z } from 'zod'

import { postTextSchema } from '@core/community/community.schema'

import { stagedUploadSchema } from '@/services/media/upload.service'

export const postFormSchema = postTextSchema.extend({
	isAnonymous: z.boolean(),
	keptImages: z.array(z.object({ path: z.string(), url: z.string() })),
	uploads: z.array(stagedUploadSchema)
})

export type PostFormValues = z.output<typeof postFormSchema>

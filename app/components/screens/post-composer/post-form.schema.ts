import { z } from 'zod'

import { postTextSchema } from '@core/community/community.schema'

import { postUploadSchema } from '@/services/community/post-upload'

export const postFormSchema = postTextSchema.extend({
	isAnonymous: z.boolean(),
	keptImages: z.array(z.object({ path: z.string(), url: z.string() })),
	uploads: z.array(postUploadSchema)
})

export type PostFormValues = z.output<typeof postFormSchema>

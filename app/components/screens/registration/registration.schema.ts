import type { Control } from 'react-hook-form'
import { z } from 'zod'

import { credentialDetailsSchema } from '@core/credentials/credential.schema'

import type { PickedImage } from '@/libs/image/picked-image'

const imageFieldSchema = z.custom<PickedImage | null>()

export const registrationFormSchema = z.object({
	details: credentialDetailsSchema,
	photo: imageFieldSchema.pipe(
		z.custom<PickedImage>(Boolean, { params: { errorCode: 'photo-required' } })
	),
	certificate: imageFieldSchema,
	hasAcceptedTerms: z.boolean().refine(Boolean, { params: { errorCode: 'terms-not-accepted' } })
})

export type RegistrationFormInput = z.input<typeof registrationFormSchema>
export type RegistrationFormOutput = z.output<typeof registrationFormSchema>
export type RegistrationControl = Control<RegistrationFormInput, unknown, RegistrationFormOutput>

import { zodResolver } from '@hookform/resolvers/zod'
import { useMemo } from 'react'
import { type FieldValues, type UseFormProps, type UseFormReturn, useForm } from 'react-hook-form'
import type { z } from 'zod'

import { localizeSchema } from '../i18n/validation-message'
import { useDynamicTranslation } from './useDynamicTranslation'

/** `useForm` validated by `schema`, with localized messages. A field is first checked when it loses focus. */
export function useZodForm<Input extends FieldValues, Output>(
	schema: z.ZodType<Output, Input>,
	options?: Omit<UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>, 'resolver'>
): UseFormReturn<Input, unknown, Output> {
	const translate = useDynamicTranslation()
	const resolver = useMemo(
		() => zodResolver(localizeSchema(schema, translate)),
		[schema, translate]
	)
	return useForm<Input, unknown, Output>({ mode: 'onTouched', ...options, resolver })
}

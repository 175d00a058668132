import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { LIMITS } from '@core/limits'
import { groupTitleSchema } from '@core/messaging/messaging.schema'

import { FormTextField } from '@/components/ui'

export const groupTitleFormSchema = z.object({ title: groupTitleSchema })

export function GroupTitleField({
	control
}: {
	control: Control<{ title: string }>
}): ReactElement {
	const { t } = useTranslation('messaging')
	return (
		<FormTextField
			control={control}
			name='title'
			label={t('group.name')}
			hint={t('group.nameHint')}
			characterLimit={LIMITS.groupTitleLength}
		/>
	)
}

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { commentBodySchema } from '@core/community/community.schema'
import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'

import { Button, FormTextField, Sheet, type SheetProps } from '@/components/ui'
import { useConfirmPersonalData } from '@/hooks/community/useConfirmPersonalData'

const commentEditSchema = z.object({ body: commentBodySchema })

interface EditCommentSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
	initialBody: string
	onSave(body: string): Promise<void>
}

export function EditCommentSheet({
	initialBody,
	onSave,
	...sheetProps
}: EditCommentSheetProps): ReactElement {
	const { t } = useTranslation(['community', 'common'])
	const confirmPersonalData = useConfirmPersonalData()
	const form = useZodForm(commentEditSchema, { values: { body: initialBody } })

	const submitForm = form.handleSubmit(async ({ body }) => {
		if (!(await confirmPersonalData(body))) return
		await onSave(body)
		sheetProps.onClose()
	})

	return (
		<Sheet
			{...sheetProps}
			title={t('comment.editTitle')}
			isDirty={form.formState.isDirty}
			onClosed={() => form.reset()}
			footer={<Button label={t('common:save')} onPress={submitForm} />}
		>
			<FormTextField
				control={form.control}
				name='body'
				label={t('comment.title')}
				characterLimit={LIMITS.commentLength}
				multiline
			/>
		</Sheet>
	)
}

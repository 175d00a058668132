import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import type { Conversation } from '@core/messaging/conversation'

import { Button, Sheet } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import type { SheetVisibility } from '@/hooks/useSheetSubject'

import { GroupTitleField, groupTitleFormSchema } from './GroupTitleField'

export function RenameGroupSheet({
	group,
	isOpen,
	onClose
}: SheetVisibility & { group: Conversation }): ReactElement {
	const { t } = useTranslation(['messaging', 'common'])
	const { callApi } = useSession()
	const form = useZodForm(groupTitleFormSchema, { values: { title: group.title ?? '' } })

	const submitForm = form.handleSubmit(async ({ title }) => {
		await callApi('renameGroup', { conversationId: group.id, title })
		onClose()
	})

	return (
		<Sheet
			isOpen={isOpen}
			onClose={onClose}
			onClosed={() => form.reset()}
			title={t('group.rename')}
			isDirty={form.formState.isDirty}
			footer={<Button label={t('common:save')} onPress={submitForm} />}
		>
			<GroupTitleField control={form.control} />
		</Sheet>
	)
}

import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useZodForm } from '@core/hooks/useZodForm'
import { createId } from '@core/id'

import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { createGroup } from '@/services/messaging/conversation.service'

import { GroupMemberPicker } from './GroupMemberPicker'
import { GroupTitleField, groupTitleFormSchema } from './GroupTitleField'

export function NewGroupScreen(): ReactElement {
	const { t } = useTranslation('messaging')
	const messenger = useMessenger()
	const navigation = useAppNavigation()
	const form = useZodForm(groupTitleFormSchema, { defaultValues: { title: '' } })
	// One id for every attempt, so that a retry after a lost response makes no second group.
	const [conversationId] = useState(createId)

	function submitGroup(userIds: string[], allowLeave: () => void): Promise<void> {
		return form.handleSubmit(async ({ title }) => {
			await createGroup(messenger, { conversationId, title, userIds })
			allowLeave()
			navigation.replace('Conversation', { conversationId })
		})()
	}

	return (
		<GroupMemberPicker
			title={t('newGroup')}
			memberIds={[messenger.session.userId]}
			header={
				<View className='border-b border-border pb-3'>
					<GroupTitleField control={form.control} />
				</View>
			}
			isHeaderDirty={form.formState.isDirty}
			submitLabel={t('group.create')}
			onSubmit={submitGroup}
		/>
	)
}

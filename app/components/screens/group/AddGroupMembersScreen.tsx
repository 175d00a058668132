import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConversationLoader } from '@/components/messaging/ConversationLoader'
import { Notice } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/route-table'

import { GroupMemberPicker } from './GroupMemberPicker'

export function AddGroupMembersScreen({
	route
}: ScreenProps<{ conversationId: string }>): ReactElement {
	const { conversationId } = route.params
	const { t } = useTranslation('messaging')
	const { callApi } = useSession()
	const navigation = useAppNavigation()

	async function submitMembers(userIds: string[], allowLeave: () => void): Promise<void> {
		await callApi('addGroupMembers', { conversationId, userIds })
		allowLeave()
		navigation.goBack()
	}

	return (
		<ConversationLoader conversationId={conversationId}>
			{({ memberIds }) => (
				<GroupMemberPicker
					title={t('group.add')}
					memberIds={memberIds}
					header={<Notice icon={Lock} message={t('group.addHint')} />}
					submitLabel={t('group.addSelected')}
					onSubmit={submitMembers}
				/>
			)}
		</ConversationLoader>
	)
}

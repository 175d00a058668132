import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserMinus from 'lucide-react-native/icons/user-minus'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { type Conversation, isGroupManager } from '@core/messaging/conversation'

import { ActionSheet } from '@/components/ui'
import { useMemberName } from '@/hooks/messaging/useMemberNames'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useSession } from '@/hooks/useSession'
import type { SheetVisibility } from '@/hooks/useSheetSubject'

export function GroupMemberSheet({
	group,
	userId,
	...visibility
}: SheetVisibility & { group: Conversation; userId: string }): ReactElement {
	const { t } = useTranslation('messaging')
	const session = useSession()
	const navigation = useAppNavigation()
	const confirm = useConfirm()
	const name = useMemberName(userId)

	async function removeMember(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('group.removeTitle', { name }),
			message: t('group.removeMessage'),
			confirmLabel: t('group.removeConfirm'),
			isDestructive: true
		})
		if (isConfirmed)
			await session.callApi('removeGroupMember', { conversationId: group.id, userId })
	}

	return (
		<ActionSheet
			{...visibility}
			title={name}
			actions={[
				{
					label: t('options.viewProfile'),
					icon: UserRound,
					onPress: () => navigation.navigate('MemberProfile', { userId })
				},
				{
					label: t('safety.title'),
					icon: ShieldCheck,
					onPress: () => navigation.navigate('SafetyNumber', { userId })
				},
				isGroupManager(group, session.userId) && {
					label: t('group.remove'),
					icon: UserMinus,
					tone: 'danger',
					onPress: removeMember
				}
			]}
		/>
	)
}

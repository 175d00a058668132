import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Conversation } from '@core/messaging/conversation'

import { ConversationAvatar } from '@/components/messaging/ConversationAvatar'
import {
	Card,
	Gradient,
	IconButton,
	ListRow,
	RowGroup,
	SectionHeader,
	Spinner,
	Text
} from '@/components/ui'
import { useMemberCountLabel } from '@/hooks/messaging/useConversationTitle'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { usePendingPress } from '@/hooks/usePendingPress'
import { leaveGroup } from '@/services/messaging/conversation.service'

import { RenameGroupSheet } from './RenameGroupSheet'

/** The group's name and actions, above its member list. */
export function GroupSummary({ group }: { group: Conversation }): ReactElement {
	const { t } = useTranslation('messaging')
	const messenger = useMessenger()
	const navigation = useAppNavigation()
	const confirm = useConfirm()
	const memberCountLabel = useMemberCountLabel(group)
	const [isRenaming, setIsRenaming] = useState(false)

	const departure = usePendingPress(async () => {
		const isConfirmed = await confirm({
			title: t('group.leaveTitle'),
			message: t('group.leaveMessage'),
			confirmLabel: t('group.leaveConfirm'),
			isDestructive: true
		})
		if (!isConfirmed) return
		await leaveGroup(messenger, group.id)
		navigation.popToTop()
	})

	return (
		<>
			<Card className='flex-row items-center gap-3 overflow-hidden'>
				<Gradient direction='diagonal' />
				<ConversationAvatar conversation={group} size={56} />
				<View className='flex-1 gap-0.5'>
					<Text variant='title'>{group.title}</Text>
					<Text variant='secondary' tone='muted'>
						{memberCountLabel}
					</Text>
				</View>
				<IconButton
					icon={Pencil}
					accessibilityLabel={t('group.rename')}
					onPress={() => setIsRenaming(true)}
				/>
			</Card>
			<RowGroup>
				<ListRow
					icon={UserPlus}
					tone='primary'
					title={t('group.add')}
					onPress={() =>
						navigation.navigate('AddGroupMembers', { conversationId: group.id })
					}
				/>
				<ListRow
					icon={LogOut}
					tone='danger'
					title={t('group.leave')}
					hasChevron={false}
					trailing={departure.isPending && <Spinner />}
					onPress={departure.handlePress}
				/>
			</RowGroup>
			<View className='-mb-3'>
				<SectionHeader label={t('group.members')} />
			</View>
			<RenameGroupSheet
				group={group}
				isOpen={isRenaming}
				onClose={() => setIsRenaming(false)}
			/>
		</>
	)
}

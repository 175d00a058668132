import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Ban from 'lucide-react-native/icons/ban'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserPlus from 'lucide-react-native/icons/user-plus'
import UserRound from 'lucide-react-native/icons/user-round'
import Users from 'lucide-react-native/icons/users'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type Conversation, findPeerId, hasDeletedPeer } from '@core/messaging/conversation'

import { ScreenHeader } from '@/components/layout'
import { WhisperTimerBadge } from '@/components/messaging/WhisperTimerBadge'
import { useConversationFlagActions } from '@/components/messaging/useConversationFlagActions'
import { ReportSheet } from '@/components/moderation/ReportSheet'
import { ActionSheet, IconButton, type SheetAction } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'
import { useUserBlock } from '@/hooks/directory/useUserBlock'
import { useConversationTitle, useMemberCountLabel } from '@/hooks/messaging/useConversationTitle'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSession } from '@/hooks/useSession'

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactElement {
	const peerId = findPeerId(conversation, useSession().userId)
	return peerId === null ? (
		<GroupHeader group={conversation} />
	) : (
		<PairHeader conversation={conversation} userId={peerId} />
	)
}

function OptionsButton({
	title,
	actions
}: {
	title: string
	actions: SheetAction[]
}): ReactElement {
	const { t } = useTranslation()
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<IconButton
				icon={Ellipsis}
				accessibilityLabel={t('moreOptions')}
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title={title}
				actions={actions}
			/>
		</>
	)
}

function GroupHeader({ group }: { group: Conversation }): ReactElement {
	const { t } = useTranslation('messaging')
	const navigation = useAppNavigation()
	const title = useConversationTitle(group)
	const memberCountLabel = useMemberCountLabel(group)
	const flagActions = useConversationFlagActions(group.id)
	const openDetails = (): void =>
		navigation.navigate('GroupDetails', { conversationId: group.id })

	const actions = [
		{ label: t('group.details'), icon: Users, onPress: openDetails },
		{
			label: t('group.add'),
			icon: UserPlus,
			onPress: () => navigation.navigate('AddGroupMembers', { conversationId: group.id })
		},
		...flagActions
	]
	return (
		<ScreenHeader
			title={title}
			subtitle={memberCountLabel}
			onTitlePress={openDetails}
			trailing={<OptionsButton title={title} actions={actions} />}
		/>
	)
}

function PairHeader({
	conversation,
	userId
}: {
	conversation: Conversation
	userId: string
}): ReactElement {
	const { whisperTtlSec } = conversation
	const { t } = useTranslation(['messaging', 'directory'])
	const navigation = useAppNavigation()
	const title = useConversationTitle(conversation)
	const getSubtitle = useMemberSubtitle()
	const flagActions = useConversationFlagActions(conversation.id)
	const profileQuery = useProfileQuery(userId)
	const profile = hasDeletedPeer(conversation) ? null : profileQuery.data
	const { isBlocked, blockUser, unblockUser } = useUserBlock(userId)
	const [isReporting, setIsReporting] = useState(false)
	const openProfile = (): void => navigation.navigate('MemberProfile', { userId })

	const memberActions: SheetAction[] = [
		{ label: t('options.viewProfile'), icon: UserRound, onPress: openProfile },
		{
			label: t('safety.title'),
			icon: ShieldCheck,
			onPress: () => navigation.navigate('SafetyNumber', { userId })
		},
		...flagActions,
		isBlocked
			? { label: t('directory:block.unblock'), icon: Ban, onPress: unblockUser }
			: {
					label: t('directory:block.block'),
					icon: Ban,
					tone: 'danger',
					onPress: () => blockUser(title)
				},
		{
			label: t('options.reportMember'),
			icon: Flag,
			tone: 'danger',
			onPress: () => setIsReporting(true)
		}
	]
	const subtitleProps =
		whisperTtlSec === null
			? {
					subtitle: profile && getSubtitle({ ...profile, affiliation: '' }),
					subtitleIcon: BadgeCheck
				}
			: { subtitle: t('whisper.title') }

	return (
		<>
			<ScreenHeader
				{...subtitleProps}
				title={title}
				onTitlePress={profile ? openProfile : undefined}
				trailing={
					<>
						{whisperTtlSec !== null && (
							<WhisperTimerBadge whisperTtlSec={whisperTtlSec} />
						)}
						<OptionsButton
							title={title}
							actions={profile === null ? flagActions : memberActions}
						/>
					</>
				}
			/>
			<ReportSheet
				subject={
					isReporting ? { target: { type: 'profile', id: userId, parentId: null } } : null
				}
				onClose={() => setIsReporting(false)}
			/>
		</>
	)
}

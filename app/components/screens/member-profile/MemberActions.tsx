import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Profile } from '@core/directory/profile'

import { ReportSheet } from '@/components/moderation/ReportSheet'
import { Button, Notice } from '@/components/ui'
import { useUserBlock } from '@/hooks/directory/useUserBlock'
import { useOpenDirectConversation } from '@/hooks/messaging/useOpenDirectConversation'

export function MemberActions({ profile }: { profile: Profile }): ReactElement {
	const { t } = useTranslation(['directory', 'moderation'])
	const { isBlocked, blockUser, unblockUser } = useUserBlock(profile.id)
	const openDirectConversation = useOpenDirectConversation()
	const [isReporting, setIsReporting] = useState(false)

	return (
		<>
			{isBlocked ? (
				<Notice icon={Ban} tone='danger' message={t('block.notice')} />
			) : (
				<Button
					icon={MessageCircle}
					label={t('profile.message')}
					onPress={() => openDirectConversation(profile.id)}
				/>
			)}
			<View className='flex-row gap-2.5'>
				<Button
					variant='secondary'
					icon={Ban}
					label={isBlocked ? t('block.unblock') : t('block.block')}
					onPress={() => (isBlocked ? unblockUser() : blockUser(profile.name))}
					className='flex-1'
				/>
				<Button
					variant='secondary'
					icon={Flag}
					label={t('moderation:report')}
					onPress={() => setIsReporting(true)}
					className='flex-1'
				/>
			</View>
			<ReportSheet
				subject={
					isReporting
						? { target: { type: 'profile', id: profile.id, parentId: null } }
						: null
				}
				onClose={() => setIsReporting(false)}
			/>
		</>
	)
}

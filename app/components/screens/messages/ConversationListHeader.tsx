import Megaphone from 'lucide-react-native/icons/megaphone'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip, ChipRow, ShortcutTile } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { ShooterStatusNotices } from './ShooterStatusNotices'
import { CONVERSATION_FILTERS, type ConversationFilter } from './useConversationListQuery'

interface ConversationListHeaderProps {
	filter: ConversationFilter
	onChangeFilter(filter: ConversationFilter): void
}

export function ConversationListHeader({
	filter,
	onChangeFilter
}: ConversationListHeaderProps): ReactElement {
	const { t } = useTranslation('messaging')
	const navigation = useAppNavigation()

	return (
		<>
			<View className='flex-row gap-2.5'>
				<ShortcutTile
					label={t('newChat')}
					icon={MessageSquarePlus}
					onPress={() => navigation.navigate('NewChat')}
				/>
				<ShortcutTile
					label={t('newShooter')}
					icon={Megaphone}
					tone='info'
					onPress={() => navigation.navigate('NewShooter')}
				/>
				<ShortcutTile
					label={t('newWhisper')}
					icon={Timer}
					tone='success'
					onPress={() => navigation.navigate('NewWhisper')}
				/>
			</View>
			<ShooterStatusNotices />
			<ChipRow>
				{CONVERSATION_FILTERS.map(option => (
					<Chip
						key={option}
						role='radio'
						label={t(`list.filters.${option}`)}
						isSelected={option === filter}
						onPress={() => onChangeFilter(option)}
					/>
				))}
			</ChipRow>
		</>
	)
}

import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Club } from '@core/community/club'

import { ClubJoinControl } from '@/components/community/ClubJoinControl'
import { CLUB_TOPIC_ICONS } from '@/components/community/community-icons'
import { Card, Divider, IconTile, ListRow, Text } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function ClubSummary({ club }: { club: Club }): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()

	return (
		<Card className='pb-1'>
			<View className='flex-row items-center gap-3'>
				<IconTile {...CLUB_TOPIC_ICONS[club.topic]} size='lg' />
				<View className='flex-1 gap-0.5'>
					<Text variant='headline'>{club.name}</Text>
					<Text variant='caption' tone='muted'>
						{t(`club.topics.${club.topic}`)}
					</Text>
				</View>
				<ClubJoinControl club={club} />
			</View>
			<Text variant='secondary' className='py-3'>
				{club.description}
			</Text>
			<Divider />
			<ListRow
				icon={Users}
				title={t('club.memberCount', { count: club.memberCount })}
				onPress={() => navigation.navigate('ClubMembers', { clubId: club.id })}
			/>
		</Card>
	)
}

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Club } from '@core/community/club'

import { Card, ListRow } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { ClubJoinControl } from './ClubJoinControl'
import { CLUB_TOPIC_ICONS } from './community-icons'

export function ClubCard({ club }: { club: Club }): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()
	const memberCountLabel = t('club.memberCount', { count: club.memberCount })

	return (
		<Card className='py-1'>
			<ListRow
				{...CLUB_TOPIC_ICONS[club.topic]}
				iconSize='md'
				title={club.name}
				subtitle={
					club.isStudentClub
						? `${t('club.studentClub')} · ${memberCountLabel}`
						: memberCountLabel
				}
				accessory={<ClubJoinControl club={club} />}
				onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
			/>
		</Card>
	)
}

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ClubCard } from '@/components/community/ClubCard'
import { ClubEmptyState } from '@/components/community/ClubEmptyState'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { useMyClubsQuery } from '@/hooks/community/useClubQueries'

export function MyClubsScreen(): ReactElement {
	const { t } = useTranslation('community')
	const query = useMyClubsQuery()

	return (
		<Screen>
			<ScreenHeader title={t('club.myClubs')} />
			<PagedList
				query={query}
				keyExtractor={club => club.id}
				renderItem={club => <ClubCard club={club} />}
				empty={<ClubEmptyState />}
			/>
		</Screen>
	)
}

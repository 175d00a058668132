import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getClubBoardId } from '@core/community/board'

import { BoardFeed } from '@/components/community/BoardFeed'
import { ListSubjectView, getAvailableData } from '@/components/community/ListSubjectView'
import { SearchButton } from '@/components/community/SearchButton'
import { Screen, ScreenHeader } from '@/components/layout'
import { useClubQuery } from '@/hooks/community/useClubQueries'
import type { ScreenProps } from '@/navigation/route-table'

import { ClubMenu } from './ClubMenu'
import { ClubSummary } from './ClubSummary'

export function ClubDetailScreen({ route }: ScreenProps<{ clubId: string }>): ReactElement {
	const { t } = useTranslation('community')
	const query = useClubQuery(route.params.clubId)
	const club = getAvailableData(query)
	const boardId = getClubBoardId(route.params.clubId)
	const kindLabel = club?.isStudentClub ? t('club.studentClub') : t('board.kinds.club')

	return (
		<Screen>
			<ScreenHeader
				title={club?.name ?? kindLabel}
				subtitle={club && kindLabel}
				trailing={
					club && (
						<>
							<SearchButton boardId={boardId} />
							<ClubMenu club={club} />
						</>
					)
				}
			/>
			<ListSubjectView query={query}>
				{loadedClub => (
					<BoardFeed
						boardId={boardId}
						header={<ClubSummary club={loadedClub} />}
						onRefresh={query.refetch}
					/>
				)}
			</ListSubjectView>
		</Screen>
	)
}

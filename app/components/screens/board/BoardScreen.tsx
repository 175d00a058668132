import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getBoard } from '@core/community/board'

import { BoardFeed } from '@/components/community/BoardFeed'
import { SearchButton } from '@/components/community/SearchButton'
import { Screen, ScreenHeader } from '@/components/layout'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import type { ScreenProps } from '@/navigation/route-table'

/** The anonymous board or a field board. A club's board is part of `ClubDetailScreen`. */
export function BoardScreen({ route }: ScreenProps<{ boardId: string }>): ReactElement {
	const { t } = useTranslation('community')
	const { getBoardName } = useCommunityNames()
	const { boardId } = route.params

	return (
		<Screen>
			<ScreenHeader
				title={getBoardName(boardId)}
				subtitle={t(`board.kinds.${getBoard(boardId).kind}`)}
				trailing={<SearchButton boardId={boardId} />}
			/>
			<BoardFeed boardId={boardId} />
		</Screen>
	)
}

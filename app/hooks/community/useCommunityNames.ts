import { useTranslation } from 'react-i18next'

import { getBoard } from '@core/community/board'
import type { Author } from '@core/community/post'
import { useLanguage } from '@core/hooks/useLanguage'
import { specialtyNames } from '@core/reference/specialties'

interface CommunityNames {
	getAuthorName(author: Author): string
	getBoardName(boardId: string, clubName?: string | null): string
}

export function useCommunityNames(): CommunityNames {
	const { t } = useTranslation(['community', 'directory'])
	const language = useLanguage()

	return {
		getAuthorName(author) {
			if (author.kind === 'anonymous')
				return t('author.anonHandle', { anonHandle: author.anonHandle })
			return author.kind === 'named' ? author.name : t(`directory:${author.kind}Member`)
		},
		getBoardName(boardId, clubName) {
			const board = getBoard(boardId)
			if (board.kind === 'field') return specialtyNames[language][board.specialty]
			return board.kind === 'anonymous'
				? t('board.anonymous')
				: (clubName ?? t('board.kinds.club'))
		}
	}
}

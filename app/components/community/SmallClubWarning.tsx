import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Board } from '@core/community/board'
import { isAuthorEasyToGuess } from '@core/community/posting-policy'
import { LIMITS } from '@core/limits'

import { Notice } from '@/components/ui'
import { useClubQuery } from '@/hooks/community/useClubQueries'

/** For a composer that is set to anonymous. It renders nothing outside a small club. */
export function SmallClubWarning({ board }: { board: Board }): ReactElement | null {
	const { t } = useTranslation('community')
	const { data: club = null } = useClubQuery(board.clubId)
	if (!isAuthorEasyToGuess(club)) return null
	return (
		<Notice
			tone='warning'
			message={t('composer.smallClubWarning', { limit: LIMITS.minAnonymousClubMemberCount })}
		/>
	)
}

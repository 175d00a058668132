import Ban from 'lucide-react-native/icons/ban'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useErrorMessage } from '@core/hooks/useErrorMessage'
import { useFormat } from '@core/hooks/useFormat'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { ComposerLock } from '@/components/ui'
import { useClubMembership } from '@/hooks/community/useClubMembership'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import type { PostingAccess } from '@/hooks/community/usePostingAccess'

/** Renders the composer in `children` for a member who may post, and the reason for anyone else. */
export function PostingGate({
	access,
	children
}: PropsWithChildren<{ access: PostingAccess }>): ReactNode {
	const { t } = useTranslation(['community', 'common', 'errors'])
	const { formatDate } = useFormat()
	const { getBoardName } = useCommunityNames()
	const { joinClub } = useClubMembership()
	const getErrorMessage = useErrorMessage()
	const { board, clubQuery, decision, banEndsAt } = access
	const club = clubQuery.data
	const title = t('lock.title')

	if (banEndsAt !== null) {
		const endDate = formatDate(banEndsAt, { timeZone: SEOUL_TIME_ZONE })
		return (
			<ComposerLock
				icon={Ban}
				title={t('lock.bannedTitle')}
				message={t('errors:posting-banned', { endDate })}
			/>
		)
	}
	if (decision.isAllowed) return children

	const message = t(`errors:${decision.reason}`)
	if (decision.reason === 'doctors-only') return <ComposerLock title={title} message={message} />
	if (decision.reason === 'specialty-required') {
		return (
			<ComposerLock
				title={title}
				message={t('lock.specialty', { specialty: getBoardName(board.id) })}
			/>
		)
	}
	if (club) {
		return (
			<ComposerLock
				title={title}
				message={message}
				action={{ label: t('club.join'), onPress: () => joinClub(club) }}
			/>
		)
	}
	// The membership is unknown until the club has loaded.
	return (
		clubQuery.isError && (
			<ComposerLock
				title={title}
				message={getErrorMessage(clubQuery.error)}
				action={{ label: t('common:retry'), onPress: () => clubQuery.refetch() }}
			/>
		)
	)
}

import { useQueries } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { getProfileQueryOptions } from '../directory/useProfileQuery'
import { useSession } from '../useSession'

const LISTED_NAME_COUNT = 3

/** Returns a name for each id, in order. A name is empty while its profile loads. */
export function useMemberNames(userIds: string[]): string[] {
	const { t } = useTranslation(['messaging', 'directory'])
	const session = useSession()
	const queries = useQueries({
		queries: userIds.map(userId => getProfileQueryOptions(session, userId))
	})

	return queries.map(({ data: profile, isError }) => {
		if (profile === null) return t('directory:unavailableMember')
		return profile?.name ?? (isError ? t('unknownMember') : '')
	})
}

export function useMemberName(userId: string | null): string {
	return useMemberNames(userId === null ? [] : [userId])[0] ?? ''
}

/** Like `useMemberName`, with "You" for the signed-in member. */
export function useSenderName(senderId: string | null): string {
	const { t } = useTranslation('messaging')
	const isOwn = senderId === useSession().userId
	const name = useMemberName(isOwn ? null : senderId)
	return isOwn ? t('you') : name
}

/** Names the first few members and counts the rest. */
export function useNameSummary(userIds: string[]): string {
	const { t } = useTranslation('messaging')
	const names = useMemberNames(userIds.slice(0, LISTED_NAME_COUNT)).join(', ')
	const total = userIds.length - LISTED_NAME_COUNT
	return total > 0 ? t('moreNames', { names, total }) : names
}

import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function ClubEmptyState({
	isSearchResult = false
}: {
	isSearchResult?: boolean
}): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()
	return (
		<EmptyState
			icon={Users}
			title={isSearchResult ? t('club.noMatchTitle') : t('club.emptyTitle')}
			message={t('club.emptyMessage')}
			action={{ label: t('club.create'), onPress: () => navigation.navigate('NewClub') }}
		/>
	)
}

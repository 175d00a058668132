import Bookmark from 'lucide-react-native/icons/bookmark'
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/ui'
import type { PostingSearch } from '@/hooks/jobs/usePostingSearch'
import { useAppNavigation } from '@/hooks/useAppNavigation'

interface EmptyPostingListProps {
	search: PostingSearch
	onClear(): void
}

export function EmptyPostingList({ search, onClear }: EmptyPostingListProps): ReactElement {
	const { t } = useTranslation('jobs')
	const navigation = useAppNavigation()
	const isFiltered = Object.values(search).some(Boolean)

	return isFiltered ? (
		<EmptyState
			icon={search.isSavedOnly ? Bookmark : SearchX}
			title={t('list.emptyTitle')}
			message={t(search.isSavedOnly ? 'list.emptySavedMessage' : 'list.emptyMessage')}
			action={{ label: t('list.clearFilters'), onPress: onClear }}
		/>
	) : (
		<EmptyState
			icon={BriefcaseBusiness}
			title={t('list.emptyTitle')}
			message={t('list.emptyUnfilteredMessage')}
			action={{
				label: t('list.prepareResume'),
				onPress: () => navigation.navigate('ResumeEditor')
			}}
		/>
	)
}

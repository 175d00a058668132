import Search from 'lucide-react-native/icons/search'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

/** Opens the search of one board, or of the whole community when `boardId` is null. */
export function SearchButton({ boardId }: { boardId: string | null }): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()
	return (
		<IconButton
			icon={Search}
			accessibilityLabel={t('search.title')}
			onPress={() => navigation.navigate('CommunitySearch', { boardId })}
		/>
	)
}

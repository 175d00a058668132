import UserSearch from 'lucide-react-native/icons/user-search'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Profile } from '@core/directory/profile'

import { PagedList } from '@/components/layout'
import { Chip, ChipRow, EmptyState, SearchField, SectionHeader } from '@/components/ui'
import { useMemberSearchQuery } from '@/hooks/directory/useMemberSearchQuery'
import { useSession } from '@/hooks/useSession'

import { MemberRow } from './MemberRow'

interface MemberSearchListProps {
	onPressMember(profile: Profile): void
	/** Makes the rows checkboxes and shows the selection as chips. The caller toggles it in `onPressMember`. */
	selectedProfiles?: Profile[]
	/** Listed first while the search field is empty. */
	recentProfiles?: Profile[]
	/** The signed-in member is always left out. */
	excludedUserIds?: string[]
	/** Drawn above the search field. */
	header?: ReactNode
}

export function MemberSearchList({
	onPressMember,
	selectedProfiles,
	recentProfiles = [],
	excludedUserIds = [],
	header
}: MemberSearchListProps): ReactElement {
	const { t } = useTranslation(['directory', 'common'])
	const { userId } = useSession()
	const [searchText, setSearchText] = useState('')
	const query = useMemberSearchQuery(searchText)

	const isSearching = searchText.trim() !== ''
	const recentItems = isSearching
		? []
		: recentProfiles.filter(({ id }) => !excludedUserIds.includes(id))
	const hiddenIds = new Set([userId, ...excludedUserIds, ...recentItems.map(({ id }) => id)])
	const items = [...recentItems, ...query.items.filter(({ id }) => !hiddenIds.has(id))]

	function renderMember(profile: Profile, index: number): ReactElement {
		const isSectionStart = !isSearching && (index === 0 || index === recentItems.length)
		return (
			<View className='px-4'>
				{isSectionStart && (
					<SectionHeader
						label={
							index < recentItems.length ? t('search.recent') : t('search.allMembers')
						}
					/>
				)}
				<MemberRow
					profile={profile}
					isSelected={selectedProfiles?.some(({ id }) => id === profile.id)}
					onPress={() => onPressMember(profile)}
				/>
			</View>
		)
	}

	return (
		<PagedList
			variant='plain'
			query={{ ...query, items }}
			keyExtractor={profile => profile.id}
			renderItem={renderMember}
			empty={
				<EmptyState
					icon={UserSearch}
					title={t('search.emptyTitle')}
					message={t('search.emptyMessage')}
				/>
			}
			header={
				<>
					{header}
					<SearchField
						value={searchText}
						onChangeText={setSearchText}
						placeholder={t('search.placeholder')}
					/>
					{!!selectedProfiles?.length && (
						<ChipRow isWrapping>
							{selectedProfiles.map(profile => (
								<Chip
									key={profile.id}
									isSelected
									label={profile.name}
									trailingIcon={X}
									accessibilityLabel={t('common:removeItem', {
										label: profile.name
									})}
									onPress={() => onPressMember(profile)}
								/>
							))}
						</ChipRow>
					)}
				</>
			}
		/>
	)
}

import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getBoard } from '@core/community/board'
import { useDebouncedValue } from '@core/hooks/useDebouncedValue'
import { LIMITS } from '@core/limits'
import { normalizeLine } from '@core/text/text'

import { ClubCard } from '@/components/community/ClubCard'
import { ClubEmptyState } from '@/components/community/ClubEmptyState'
import { PostCard } from '@/components/community/PostCard'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { Chip, ChipRow, EmptyState, SearchField } from '@/components/ui'
import { useClubQuery, useClubSearchQuery } from '@/hooks/community/useClubQueries'
import { useCommunityNames } from '@/hooks/community/useCommunityNames'
import { usePostSearchQuery } from '@/hooks/community/usePostQueries'
import type { ScreenProps } from '@/navigation/route-table'

const SEARCH_SCOPES = ['clubs', 'posts'] as const
type SearchScope = (typeof SEARCH_SCOPES)[number]

/** Searches the posts of one board. With a null `boardId` it searches all clubs or all posts. */
export function CommunitySearchScreen({
	route
}: ScreenProps<{ boardId: string | null }>): ReactElement {
	const { t } = useTranslation('community')
	const { getBoardName } = useCommunityNames()
	const { boardId } = route.params
	const { data: club } = useClubQuery(boardId && getBoard(boardId).clubId)
	const [scope, setScope] = useState<SearchScope>(boardId === null ? 'clubs' : 'posts')
	const [text, setText] = useState('')
	// Whatever holds a long pasted phrase also holds its beginning.
	const phrase = useDebouncedValue(
		Array.from(normalizeLine(text)).slice(0, LIMITS.searchQueryLength).join('')
	)

	return (
		<Screen>
			<ScreenHeader
				title={t('search.title')}
				subtitle={boardId && getBoardName(boardId, club?.name)}
			/>
			<View className='gap-3 px-4 pb-2 pt-3.5'>
				<SearchField
					value={text}
					onChangeText={setText}
					placeholder={t(`search.placeholders.${scope}`)}
					autoFocus={boardId !== null}
				/>
				{boardId === null && (
					<ChipRow isWrapping>
						{SEARCH_SCOPES.map(option => (
							<Chip
								key={option}
								role='radio'
								label={t(`search.scopes.${option}`)}
								isSelected={option === scope}
								onPress={() => setScope(option)}
							/>
						))}
					</ChipRow>
				)}
			</View>
			{scope === 'clubs' ? (
				<ClubResults phrase={phrase} />
			) : (
				<PostResults boardId={boardId} phrase={phrase} />
			)}
		</Screen>
	)
}

function ClubResults({ phrase }: { phrase: string }): ReactElement {
	const query = useClubSearchQuery(phrase)
	return (
		<PagedList
			query={query}
			keyExtractor={club => club.id}
			renderItem={club => <ClubCard club={club} />}
			empty={<ClubEmptyState isSearchResult={phrase !== ''} />}
		/>
	)
}

function PostResults({
	boardId,
	phrase
}: {
	boardId: string | null
	phrase: string
}): ReactElement {
	const { t } = useTranslation('community')
	const query = usePostSearchQuery(boardId, phrase)
	return (
		<PagedList
			query={query}
			keyExtractor={post => post.id}
			renderItem={post => <PostCard post={post} isBoardNameVisible={boardId === null} />}
			empty={
				phrase === '' ? (
					<EmptyState
						icon={Search}
						title={t('search.promptTitle')}
						message={t('search.promptMessage')}
					/>
				) : (
					<EmptyState
						icon={SearchX}
						tone='neutral'
						title={t('search.noPostsTitle')}
						message={t('search.noMatchMessage')}
					/>
				)
			}
		/>
	)
}

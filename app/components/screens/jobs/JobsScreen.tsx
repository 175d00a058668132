import type { ReactElement } from 'react'

import { PostingsSkeleton } from '@/components/jobs/PostingsSkeleton'
import { PagedList, Screen } from '@/components/layout'
import { useJobPostingsQuery, usePostingCountQuery } from '@/hooks/jobs/usePostingQueries'
import { EMPTY_POSTING_SEARCH, usePostingSearch } from '@/hooks/jobs/usePostingSearch'

import { EmptyPostingList } from './EmptyPostingList'
import { JobsHeader } from './JobsHeader'
import { PostingCard } from './PostingCard'
import { PostingFilterBar } from './PostingFilterBar'

export function JobsScreen(): ReactElement {
	const { search, isRestored, updateSearch } = usePostingSearch()
	const query = useJobPostingsQuery(search, isRestored)
	const countQuery = usePostingCountQuery(search, isRestored)

	return (
		<Screen>
			<JobsHeader />
			<PagedList
				query={{
					...query,
					refresh: () => Promise.all([query.refresh(), countQuery.refetch()])
				}}
				keyExtractor={item => item.id}
				renderItem={posting => <PostingCard posting={posting} />}
				header={
					<PostingFilterBar
						search={search}
						onChange={updateSearch}
						postingCount={countQuery.data}
					/>
				}
				skeleton={<PostingsSkeleton />}
				empty={
					<EmptyPostingList
						search={search}
						onClear={() => updateSearch(EMPTY_POSTING_SEARCH)}
					/>
				}
			/>
		</Screen>
	)
}

import type { ReactElement } from 'react'

import { AdCard } from '@/components/ads/AdCard'
import { PostingsSkeleton } from '@/components/jobs/PostingsSkeleton'
import { PagedList, Screen } from '@/components/layout'
import { useListWithAds } from '@/hooks/ads/useListWithAds'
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
	const rows = useListWithAds(query.items, 'jobs')

	return (
		<Screen>
			<JobsHeader />
			<PagedList
				query={{
					...query,
					items: rows,
					refresh: () => Promise.all([query.refresh(), countQuery.refetch()])
				}}
				keyExtractor={row => row.id}
				getItemType={row => row.kind}
				renderItem={row =>
					row.kind === 'ad' ? <AdCard ad={row.ad} /> : <PostingCard posting={row.item} />
				}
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

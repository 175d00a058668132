import { UserSearch } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSearchParams } from 'react-router'

import { useDebouncedValue } from '@core/hooks/useDebouncedValue'
import { usePagedQuery } from '@core/hooks/usePagedQuery'
import { MEMBER_FILTERS, type MemberFilter, getDisplayName } from '@core/members/member'

import {
	Avatar,
	ChipGroup,
	EmptyState,
	ListCard,
	MasterDetail,
	PagedCards,
	SearchField
} from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

import { MemberStatusBadge } from './MemberBadges'
import { MemberPane } from './MemberPane'

export function MembersPage(): ReactElement {
	const { t } = useTranslation(['consoleMembers', 'console'])
	const { callApi } = useConsoleServices()
	const [searchParams, setSearchParams] = useSearchParams()
	const [searchText, setSearchText] = useState('')
	const [filter, setFilter] = useState<MemberFilter>('all')
	const criteria = { query: useDebouncedValue(searchText), filter }
	const query = usePagedQuery({
		queryKey: ['searchMembers', criteria],
		fetchPage: cursor => callApi('searchMembers', { ...criteria, cursor }),
		shouldKeepPreviousItems: true
	})
	const selectedId = searchParams.get('id')

	return (
		<MasterDetail
			title={t('console:pages.members')}
			filters={
				<>
					<SearchField label={t('search')} value={searchText} onChange={setSearchText} />
					<ChipGroup
						label={t('console:status')}
						options={MEMBER_FILTERS.map(value => ({
							value,
							label: t(`filters.${value}`)
						}))}
						value={filter}
						onChange={setFilter}
					/>
				</>
			}
			list={
				<PagedCards
					query={query}
					empty={
						<EmptyState
							icon={UserSearch}
							title={t('emptyTitle')}
							message={t('emptyMessage')}
						/>
					}
					renderItem={member => (
						<ListCard
							title={getDisplayName(member)}
							subtitle={member.name && member.email}
							leading={<Avatar name={getDisplayName(member)} />}
							trailing={<MemberStatusBadge {...member} />}
							isSelected={member.id === selectedId}
							onClick={() => setSearchParams({ id: member.id }, { replace: true })}
						/>
					)}
				/>
			}
		>
			{selectedId && <MemberPane key={selectedId} userId={selectedId} />}
		</MasterDetail>
	)
}

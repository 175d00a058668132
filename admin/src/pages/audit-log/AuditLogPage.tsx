import { ScrollText } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSearchParams } from 'react-router'

import { usePagedQuery } from '@core/hooks/usePagedQuery'
import { auditFiltersSchema } from '@core/members/audit-log'

import { EmptyState, PageFrame, PagedTable } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

import { AuditFilterBar, NO_FILTERS } from './AuditFilterBar'
import { useAuditColumns } from './useAuditColumns'

export function AuditLogPage(): ReactElement {
	const { t } = useTranslation(['consoleAuditLog', 'console'])
	const { callApi } = useConsoleServices()
	const [searchParams, setSearchParams] = useSearchParams()
	const filters = auditFiltersSchema.catch(NO_FILTERS).parse(Object.fromEntries(searchParams))
	const query = usePagedQuery({
		queryKey: ['listAuditEntries', filters],
		fetchPage: cursor => callApi('listAuditEntries', { ...filters, cursor })
	})
	const columns = Object.values(useAuditColumns())
	const title = t('console:pages.auditLog')

	function storeFilters(nextFilters: Record<string, string | null>): void {
		const entries = Object.entries(nextFilters).filter(
			(entry): entry is [string, string] => entry[1] !== null
		)
		setSearchParams(entries, { replace: true })
	}

	return (
		<PageFrame
			title={title}
			description={t('description')}
			filters={
				<AuditFilterBar filters={filters} entries={query.items} onChange={storeFilters} />
			}
		>
			<PagedTable
				label={title}
				query={query}
				columns={columns}
				empty={
					<EmptyState
						icon={ScrollText}
						title={t('emptyTitle')}
						message={t('emptyMessage')}
					/>
				}
			/>
		</PageFrame>
	)
}

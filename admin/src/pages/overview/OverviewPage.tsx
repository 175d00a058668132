import { ScrollText } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'

import { CONSOLE_SECTIONS } from '@admin/components/layout/console-sections'
import {
	Card,
	EmptyState,
	PageFrame,
	QueryView,
	Skeleton,
	Table,
	getButtonClasses
} from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'
import { useOverviewQuery } from '@admin/hooks/useOverviewQuery'
import { useAuditColumns } from '@admin/pages/audit-log/useAuditColumns'

import { QueueCard } from './QueueCard'

const RECENT_ENTRY_COUNT = 8
const QUEUE_GRID_CLASSES = 'grid gap-3 sm:grid-cols-2 xl:grid-cols-4'
const QUEUE_SECTIONS = CONSOLE_SECTIONS.flatMap(({ queueName, path, icon }) =>
	queueName ? { queueName, path, icon } : []
)

export function OverviewPage(): ReactElement {
	const { t } = useTranslation('console')
	const overviewQuery = useOverviewQuery()
	const auditQuery = useApiQuery('listAuditEntries', {})
	const auditColumns = Object.values(useAuditColumns())

	return (
		<PageFrame title={t('pages.overview')} description={t('overview.description')}>
			<QueryView
				query={overviewQuery}
				skeleton={
					<div className={QUEUE_GRID_CLASSES}>
						{QUEUE_SECTIONS.map(({ path }) => (
							<Skeleton key={path} className='h-40 rounded-card' />
						))}
					</div>
				}
			>
				{overview => (
					<div className={QUEUE_GRID_CLASSES}>
						{QUEUE_SECTIONS.map(section => (
							<QueueCard
								key={section.path}
								{...section}
								{...overview[section.queueName]}
							/>
						))}
					</div>
				)}
			</QueryView>
			<div className='mt-3 flex items-center justify-between'>
				<h2 className='text-headline font-bold'>{t('overview.recentActivity')}</h2>
				<Link
					to='/audit-log'
					className={getButtonClasses({ variant: 'tinted', size: 'sm' })}
				>
					{t('overview.seeAll')}
				</Link>
			</div>
			<QueryView
				query={auditQuery}
				skeleton={<Skeleton count={RECENT_ENTRY_COUNT} className='h-10' />}
			>
				{({ items }) =>
					items.length > 0 ? (
						<Table
							label={t('overview.recentActivity')}
							columns={auditColumns}
							rows={items.slice(0, RECENT_ENTRY_COUNT)}
						/>
					) : (
						<Card>
							<EmptyState
								icon={ScrollText}
								title={t('overview.emptyTitle')}
								message={t('overview.emptyMessage')}
							/>
						</Card>
					)
				}
			</QueryView>
		</PageFrame>
	)
}

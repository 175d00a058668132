import { CalendarDays, Plus } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { EditableEvent } from '@core/calendar/event'
import { usePagedQuery } from '@core/hooks/usePagedQuery'

import { Button, ChipGroup, EmptyState, PageFrame, PagedTable } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'
import { useUrlChoice } from '@admin/hooks/useUrlChoice'

import { EventDialog } from './EventDialog'
import { useEventColumns } from './useEventColumns'

const PERIODS = ['upcoming', 'past'] as const

export function EventsPage(): ReactElement {
	const { t } = useTranslation(['consoleEvents', 'console'])
	const { callApi } = useConsoleServices()
	const [period, setPeriod] = useUrlChoice('period', PERIODS)
	const [dialog, setDialog] = useState<{ event: EditableEvent | null } | null>(null)
	const columns = useEventColumns(event => setDialog({ event }))
	const query = usePagedQuery({
		queryKey: ['listEvents', period],
		fetchPage: cursor => callApi('listEvents', { hasEnded: period === 'past', cursor })
	})

	return (
		<PageFrame
			title={t('console:pages.events')}
			description={t('description')}
			actions={
				<Button icon={Plus} label={t('add')} onClick={() => setDialog({ event: null })} />
			}
			filters={
				<ChipGroup
					label={t('when')}
					options={PERIODS.map(value => ({ value, label: t(`periods.${value}`) }))}
					value={period}
					onChange={setPeriod}
				/>
			}
		>
			<PagedTable
				label={t('console:pages.events')}
				query={query}
				columns={columns}
				empty={
					<EmptyState
						icon={CalendarDays}
						title={t(`emptyTitles.${period}`)}
						message={t('emptyMessage')}
					/>
				}
			/>
			{dialog && <EventDialog event={dialog.event} onClose={() => setDialog(null)} />}
		</PageFrame>
	)
}

import { ChevronRight, Clock, type LucideIcon } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'

import { useFormat } from '@core/hooks/useFormat'
import type { QueueName, QueueSummary } from '@core/moderation/moderation-overview'

import { IconTile } from '@admin/components/ui'

interface QueueCardProps extends QueueSummary {
	queueName: QueueName
	path: string
	icon: LucideIcon
}

export function QueueCard({
	queueName,
	path,
	icon,
	itemCount,
	oldestTime
}: QueueCardProps): ReactElement {
	const { t } = useTranslation('moderation')
	const { formatNumber, formatRelativeTime } = useFormat()

	return (
		<Link
			to={path}
			className='rounded-card border bg-surface p-5 transition hover:border-primary-text'
		>
			<div className='flex items-center gap-2.5'>
				<IconTile icon={icon} tone={itemCount > 0 ? 'primary' : 'neutral'} />
				<h2 className='flex-1 font-semibold'>{t(`overview.queues.${queueName}`)}</h2>
				<ChevronRight size={18} className='text-foreground-muted' />
			</div>
			<p className='mt-4 text-4xl font-bold tabular-nums'>{formatNumber(itemCount)}</p>
			<p className='mt-1 flex items-center gap-1.5 text-secondary text-foreground-muted'>
				{oldestTime === null ? (
					t('overview.empty')
				) : (
					<>
						<Clock size={14} />
						{t('overview.oldest', { age: formatRelativeTime(oldestTime) })}
					</>
				)}
			</p>
		</Link>
	)
}

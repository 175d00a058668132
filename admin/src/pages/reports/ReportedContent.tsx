import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ReportedVersion } from '@core/moderation/report'

import { PhotoViewer } from '@admin/components/review/PhotoViewer'
import { Badge, DateTime, Notice, Section } from '@admin/components/ui'

import { ReasonBadge } from './ReportBadges'

export function ReportedContent({
	title,
	text,
	isVerified,
	imageUrls,
	reports
}: ReportedVersion): ReactElement {
	const { t } = useTranslation('moderation')
	return (
		<>
			{isVerified !== null && (
				<Notice
					tone={isVerified ? 'success' : 'warning'}
					message={t(isVerified ? 'review.verified' : 'review.unverified')}
				/>
			)}
			{(title || text) && (
				<blockquote className='space-y-1.5 whitespace-pre-wrap rounded-control bg-surface-elevated p-4'>
					{title && <p className='text-headline font-semibold'>{title}</p>}
					{text && <p>{text}</p>}
				</blockquote>
			)}
			<PhotoViewer imageUrls={imageUrls} />
			<Section title={t('overview.queues.reports')}>
				<ul className='divide-y rounded-card border'>
					{reports.map(({ id, reason, note, isOwnReport, createdAt }) => (
						<li key={id} className='flex flex-wrap items-center gap-1.5 p-3'>
							<ReasonBadge reason={reason} />
							{isOwnReport && <Badge tone='primary' label={t('review.ownReport')} />}
							<span className='ml-auto text-caption text-foreground-muted'>
								<DateTime time={createdAt} style='short' />
							</span>
							{note && (
								<p className='w-full whitespace-pre-wrap text-secondary'>{note}</p>
							)}
						</li>
					))}
				</ul>
			</Section>
		</>
	)
}

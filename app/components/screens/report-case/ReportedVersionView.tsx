import Flag from 'lucide-react-native/icons/flag'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import type { ReportedVersion } from '@core/moderation/report'

import { ReviewPhotos } from '@/components/moderation/ReviewPhotos'
import { Badge, Card, ListRow, Notice, RowGroup, SectionHeader, Text } from '@/components/ui'

export function ReportedVersionView({
	version,
	label
}: {
	version: ReportedVersion
	label: string
}): ReactElement {
	const { t } = useTranslation('moderation')
	const { formatRelativeTime } = useFormat()
	const { title, text, isVerified } = version

	return (
		<>
			<SectionHeader label={label} />
			{isVerified === true && (
				<Notice icon={ShieldCheck} tone='success' message={t('review.verified')} />
			)}
			{isVerified === false && <Notice tone='warning' message={t('review.unverified')} />}
			{(title !== '' || text !== '') && (
				<Card className='gap-1.5'>
					{title !== '' && <Text variant='headline'>{title}</Text>}
					{text !== '' && <Text>{text}</Text>}
				</Card>
			)}
			<ReviewPhotos imageUrls={version.imageUrls} />
			<RowGroup>
				{version.reports.map(report => (
					<ListRow
						key={report.id}
						icon={Flag}
						tone={report.reason === 'privacy' ? 'danger' : 'neutral'}
						title={t(`reasons.${report.reason}`)}
						subtitle={[formatRelativeTime(report.createdAt), report.note]
							.filter(Boolean)
							.join(' · ')}
						trailing={report.isOwnReport && <Badge label={t('review.ownReport')} />}
					/>
				))}
			</RowGroup>
		</>
	)
}

import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import type { RecruiterRequest } from '@core/jobs/recruiter-request'
import { isSameHospital } from '@core/text/text'

import { FactRow } from '@/components/directory/FactRow'
import { Avatar, Button, ListRow, Notice, RowGroup, Text } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'

interface RecruiterRequestCardProps {
	request: RecruiterRequest
	onApprove(): Promise<void>
	onDecline(): void
}

export function RecruiterRequestCard({
	request,
	onApprove,
	onDecline
}: RecruiterRequestCardProps): ReactElement {
	const { affiliation, declineReason, hospitalName, name } = request
	const { t } = useTranslation('jobs')
	const { formatDateTime } = useFormat()
	const getSubtitle = useMemberSubtitle()
	const isOwnAffiliation = isSameHospital(hospitalName, affiliation)

	return (
		<RowGroup>
			<ListRow
				leading={<Avatar name={name} seed={request.userId} />}
				title={name}
				subtitle={getSubtitle({ ...request, role: 'doctor', school: null })}
			/>
			<FactRow
				label={t('requestQueue.recruitsFor')}
				value={hospitalName}
				note={isOwnAffiliation ? undefined : t('requestQueue.affiliationDiffers')}
			/>
			<FactRow label={t('fields.contactEmail')} value={request.email} />
			<FactRow label={t('request.requestedAt')} value={formatDateTime(request.requestedAt)} />
			<View className='gap-3 py-3'>
				<Text variant='secondary' selectable>
					{request.note}
				</Text>
				{declineReason !== null && <Notice tone='warning' message={declineReason} />}
				{request.status === 'pending' && (
					<View className='flex-row gap-2'>
						<Button
							variant='secondary'
							label={t('requestQueue.decline')}
							onPress={onDecline}
							className='flex-1'
						/>
						<Button
							icon={Check}
							label={t('requestQueue.approve')}
							onPress={onApprove}
							className='flex-1'
						/>
					</View>
				)}
			</View>
		</RowGroup>
	)
}

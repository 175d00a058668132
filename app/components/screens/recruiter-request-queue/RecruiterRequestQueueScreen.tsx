import Hospital from 'lucide-react-native/icons/hospital'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
	RECRUITER_REQUEST_STATUSES,
	type RecruiterRequest,
	type RecruiterRequestStatus
} from '@core/jobs/recruiter-request'

import { StatusChips } from '@/components/jobs/StatusChips'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { ReasonSheet } from '@/components/moderation/ReasonSheet'
import { EmptyState } from '@/components/ui'
import { useRecruiterRequestsQuery } from '@/hooks/jobs/useRecruiterQueries'
import { useModerationApi } from '@/hooks/moderation/useModerationQueries'
import { useConfirm } from '@/hooks/useConfirm'
import { useSheetSubject } from '@/hooks/useSheetSubject'
import { useToast } from '@/hooks/useToast'

import { RecruiterRequestCard } from './RecruiterRequestCard'

export function RecruiterRequestQueueScreen(): ReactElement {
	const { t } = useTranslation('jobs')
	const { showSuccess } = useToast()
	const confirm = useConfirm()
	const callApi = useModerationApi()
	const [status, setStatus] = useState<RecruiterRequestStatus>('pending')
	const query = useRecruiterRequestsQuery(status)
	const { subject: declinedRequest, openSheet, sheetProps } = useSheetSubject<RecruiterRequest>()

	async function approveRequest({ id, name, hospitalName }: RecruiterRequest): Promise<void> {
		const isConfirmed = await confirm({
			title: t('requestQueue.approveTitle', { name }),
			message: t('requestQueue.approveMessage', { hospitalName }),
			confirmLabel: t('requestQueue.approve')
		})
		if (!isConfirmed) return
		await callApi('approveRecruiterRequest', { requestId: id })
		showSuccess(t('requestQueue.approved', { name }))
	}

	async function declineRequest(reason: string): Promise<void> {
		if (!declinedRequest) return
		await callApi('declineRecruiterRequest', { requestId: declinedRequest.id, reason })
		showSuccess(t('requestQueue.declined'))
	}

	return (
		<Screen>
			<ScreenHeader title={t('requestQueue.title')} />
			<PagedList
				query={query}
				keyExtractor={request => request.id}
				renderItem={request => (
					<RecruiterRequestCard
						request={request}
						onApprove={() => approveRequest(request)}
						onDecline={() => openSheet(request)}
					/>
				)}
				header={
					<StatusChips
						statuses={RECRUITER_REQUEST_STATUSES}
						value={status}
						onChange={setStatus}
						getLabel={option => t(`requestStatus.${option}`)}
					/>
				}
				empty={
					<EmptyState
						icon={Hospital}
						title={t(
							status === 'pending'
								? 'requestQueue.emptyTitle'
								: 'requestQueue.emptyHistoryTitle'
						)}
						message={status === 'pending' ? t('requestQueue.emptyMessage') : undefined}
					/>
				}
			/>
			<ReasonSheet
				{...sheetProps}
				title={t('requestQueue.declineTitle')}
				hint={t('requestQueue.declineHint')}
				presetReasons={Object.values(
					t('requestQueue.presetReasons', { returnObjects: true })
				)}
				submitLabel={t('requestQueue.decline')}
				onSubmit={declineRequest}
			/>
		</Screen>
	)
}

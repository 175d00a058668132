import { UserX } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DELETION_STATUSES, type DeletionRequestView } from '@core/deletion/deletion-request'
import { usePagedQuery } from '@core/hooks/usePagedQuery'
import { getDisplayName } from '@core/members/member'

import { MemberCell } from '@admin/components/review/MemberLink'
import { QueueFilter } from '@admin/components/review/QueueFilter'
import {
	Badge,
	Button,
	type Column,
	DateTime,
	EmptyState,
	PageFrame,
	PagedTable
} from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'
import { useUrlChoice } from '@admin/hooks/useUrlChoice'
import { requestConfirmation } from '@admin/store/confirmation.store'

export function DeletionRequestsPage(): ReactElement {
	const { t } = useTranslation(['consoleDeletionRequests', 'console'])
	const { callApi } = useConsoleServices()
	const runAction = useApiAction()
	const [status, setStatus] = useUrlChoice('status', DELETION_STATUSES)
	const query = usePagedQuery({
		queryKey: ['listDeletionRequests', status],
		fetchPage: cursor => callApi('listDeletionRequests', { status, cursor })
	})
	const title = t('console:pages.deletionRequests')

	async function deleteAccount({ userId, account }: DeletionRequestView): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t('confirmTitle', { name: account ? getDisplayName(account) : userId }),
			message: t('confirmMessage'),
			confirmLabel: t('deleteNow'),
			isDestructive: true
		})
		if (isConfirmed) await runAction('deleteAccountNow', { userId }, t('deleted'))
	}

	function renderOutcome(request: DeletionRequestView): ReactElement {
		if (request.completedAt !== null) return <DateTime time={request.completedAt} />
		return (
			<div className='flex items-center justify-end gap-2'>
				{request.startedAt !== null && <Badge tone='warning' label={t('inProgress')} />}
				<Button
					size='sm'
					variant='danger'
					label={t('deleteNow')}
					onClick={() => deleteAccount(request)}
				/>
			</div>
		)
	}

	const columns: Column<DeletionRequestView>[] = [
		{
			header: t('account'),
			renderCell: ({ userId, account }) =>
				account ? <MemberCell userId={userId} {...account} /> : t('deletedAccount')
		},
		{
			header: t('requestedAt'),
			renderCell: request => <DateTime time={request.requestedAt} />
		},
		{
			header: t('dueAt'),
			className: 'font-semibold',
			renderCell: request => <DateTime isDateOnly time={request.dueAt} />
		},
		{
			header: status === 'done' ? t('completedAt') : t('console:actions'),
			isHeaderHidden: status === 'pending',
			renderCell: renderOutcome
		}
	]

	return (
		<PageFrame
			title={title}
			description={t('description')}
			filters={
				<QueueFilter
					queueName='deletionRequests'
					options={DELETION_STATUSES.map(value => ({
						value,
						label: t(`status.${value}`)
					}))}
					value={status}
					onChange={setStatus}
				/>
			}
		>
			<PagedTable
				label={title}
				query={query}
				columns={columns}
				empty={
					<EmptyState icon={UserX} title={t('emptyTitle')} message={t('emptyMessage')} />
				}
			/>
		</PageFrame>
	)
}

import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RecruiterRequest } from '@core/jobs/recruiter-request'

import { ReasonDialog } from '@admin/components/review/ReasonDialog'
import { Button } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { requestConfirmation } from '@admin/store/confirmation.store'

export function RequestDecisionButtons({
	id: requestId,
	name,
	hospitalName
}: RecruiterRequest): ReactElement {
	const { t } = useTranslation('jobs', { keyPrefix: 'requestQueue' })
	const runAction = useApiAction()
	const [isDeclining, setIsDeclining] = useState(false)

	async function approveRequest(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t('approveTitle', { name }),
			message: t('approveMessage', { hospitalName }),
			confirmLabel: t('approve')
		})
		if (isConfirmed)
			await runAction('approveRecruiterRequest', { requestId }, t('approved', { name }))
	}

	return (
		<div className='flex justify-end gap-2'>
			<Button
				size='sm'
				variant='secondary'
				label={t('decline')}
				onClick={() => setIsDeclining(true)}
			/>
			<Button size='sm' label={t('approve')} onClick={approveRequest} />
			{isDeclining && (
				<ReasonDialog
					title={t('declineTitle')}
					description={`${name} · ${hospitalName}`}
					hint={t('declineHint')}
					presetReasons={Object.values(t('presetReasons', { returnObjects: true }))}
					submitLabel={t('decline')}
					onSubmit={reason =>
						runAction('declineRecruiterRequest', { requestId, reason }, t('declined'))
					}
					onClose={() => setIsDeclining(false)}
				/>
			)}
		</div>
	)
}

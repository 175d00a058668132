import { useTranslation } from 'react-i18next'

import type { Application } from '@core/jobs/application'

import { useConfirm } from '../useConfirm'
import { useToast } from '../useToast'
import { useJobsApi } from './useJobsApi'

/** Asks for confirmation first. */
export function useWithdrawApplication(): (application: Application) => Promise<void> {
	const { t } = useTranslation(['jobs', 'common'])
	const { showSuccess } = useToast()
	const confirm = useConfirm()
	const callApi = useJobsApi()

	return async ({ postingId, hospitalName }) => {
		const isConfirmed = await confirm({
			title: t('applications.withdrawTitle'),
			message: t('applications.withdrawMessage', { hospitalName }),
			confirmLabel: t('applications.withdraw'),
			// In Korean, "Cancel" and "Withdraw" are the same word.
			cancelLabel: t('common:close'),
			isDestructive: true
		})
		if (!isConfirmed) return
		await callApi('withdrawApplication', { postingId })
		showSuccess(t('applications.withdrawn'))
	}
}

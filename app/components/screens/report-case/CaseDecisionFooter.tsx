import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ReportCaseSummary } from '@core/moderation/report'

import { ScreenFooter } from '@/components/layout'
import { Button } from '@/components/ui'
import { useModerationApi } from '@/hooks/moderation/useModerationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useToast } from '@/hooks/useToast'

export function CaseDecisionFooter({
	reportCase: { id: caseId, target }
}: {
	reportCase: ReportCaseSummary
}): ReactElement {
	const { t } = useTranslation('moderation')
	const { showSuccess } = useToast()
	const navigation = useAppNavigation()
	const callApi = useModerationApi()
	const confirm = useConfirm()

	async function dismissReports(): Promise<void> {
		if (
			!(await confirm({
				title: t('review.dismissTitle'),
				message: t('review.dismissMessage'),
				confirmLabel: t('review.dismiss')
			}))
		)
			return
		await callApi('dismissReports', { caseId })
		showSuccess(t('review.dismissed'))
		navigation.goBack()
	}

	async function removeContent(): Promise<void> {
		const message =
			target.type === 'profile' ? t('review.removeProfileMessage') : t('review.removeMessage')
		if (
			!(await confirm({
				title: t('review.removeTitle'),
				message,
				confirmLabel: t('review.remove'),
				isDestructive: true
			}))
		)
			return
		await callApi('removeReportedContent', { caseId })
		showSuccess(t('review.removed'))
		navigation.goBack()
	}

	return (
		<ScreenFooter className='flex-row'>
			<Button
				variant='secondary'
				label={t('review.dismiss')}
				onPress={dismissReports}
				className='flex-1'
			/>
			<Button
				variant='danger'
				label={t('review.remove')}
				onPress={removeContent}
				className='flex-1'
			/>
		</ScreenFooter>
	)
}

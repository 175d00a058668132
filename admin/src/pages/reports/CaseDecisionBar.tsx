import { Trash2 } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ReportCaseSummary } from '@core/moderation/report'

import { ShortcutHint } from '@admin/components/review/ShortcutHint'
import { Button } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { usePendingAction } from '@admin/hooks/usePendingAction'
import { useShortcuts } from '@admin/hooks/useShortcuts'
import { requestConfirmation } from '@admin/store/confirmation.store'

export function CaseDecisionBar({
	reportCase,
	onDecided
}: {
	reportCase: ReportCaseSummary
	onDecided(): void
}): ReactElement {
	const { t } = useTranslation(['moderation', 'console'])
	const runAction = useApiAction()
	const caseId = reportCase.id

	const [isDismissing, dismissReports] = usePendingAction(async () => {
		const isConfirmed = await requestConfirmation({
			title: t('review.dismissTitle'),
			message: t('review.dismissMessage'),
			confirmLabel: t('review.dismiss')
		})
		if (isConfirmed)
			await runAction('dismissReports', { caseId }, t('review.dismissed')).then(onDecided)
	})
	const [isRemoving, removeContent] = usePendingAction(async () => {
		const isConfirmed = await requestConfirmation({
			title: t('review.removeTitle'),
			message: t(
				reportCase.target.type === 'profile'
					? 'review.removeProfileMessage'
					: 'review.removeMessage'
			),
			confirmLabel: t('review.remove'),
			isDestructive: true
		})
		if (isConfirmed)
			await runAction('removeReportedContent', { caseId }, t('review.removed')).then(
				onDecided
			)
	})

	useShortcuts({ KeyD: dismissReports, KeyR: removeContent })

	return (
		<>
			<ShortcutHint text={t('console:shortcuts.reports')} />
			<Button
				size='lg'
				variant='secondary'
				label={t('review.dismiss')}
				aria-keyshortcuts='D'
				isLoading={isDismissing}
				onClick={dismissReports}
			/>
			<Button
				size='lg'
				variant='danger'
				icon={Trash2}
				label={t('review.remove')}
				aria-keyshortcuts='R'
				isLoading={isRemoving}
				onClick={removeContent}
			/>
		</>
	)
}

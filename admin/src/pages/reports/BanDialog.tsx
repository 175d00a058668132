import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import { moderationContract } from '@core/moderation/moderation.contract'
import { BAN_DAY_COUNTS } from '@core/moderation/report'

import { FormChips, FormDialog } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'

export function BanDialog({ caseId, onClose }: { caseId: string; onClose(): void }): ReactElement {
	const { t } = useTranslation(['moderation', 'console'])
	const runAction = useApiAction()
	const form = useZodForm(moderationContract.banAuthor.input, {
		defaultValues: { caseId, dayCount: BAN_DAY_COUNTS[0] }
	})

	return (
		<FormDialog
			isDestructive
			size='sm'
			title={t('review.ban')}
			description={t('review.banHint')}
			submitLabel={t('review.banConfirm')}
			form={form}
			onSubmit={input => runAction('banAuthor', input)}
			onClose={onClose}
		>
			<FormChips
				control={form.control}
				name='dayCount'
				label={t('console:banLength')}
				options={BAN_DAY_COUNTS.map(dayCount => ({
					value: dayCount,
					label: t('review.banDays', { dayCount })
				}))}
			/>
		</FormDialog>
	)
}

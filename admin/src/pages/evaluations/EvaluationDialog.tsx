import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import { EVALUATION_LIMITS, evaluationDetailsSchema } from '@core/evaluations/evaluation.schema'
import { SCORE_CATEGORIES } from '@core/evaluations/scores'
import { useSpecialtyOptions } from '@core/hooks/useSpecialtyOptions'
import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'

import {
	Button,
	FormDialog,
	FormNumberField,
	FormSelect,
	FormTextField
} from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { requestConfirmation } from '@admin/store/confirmation.store'

interface EvaluationDialogProps {
	/** Null adds a row. */
	evaluation: HospitalEvaluation | null
	onClose(): void
}

export function EvaluationDialog({ evaluation, onClose }: EvaluationDialogProps): ReactElement {
	const { t } = useTranslation(['consoleEvaluations', 'common'])
	const runAction = useApiAction()
	const specialtyOptions = useSpecialtyOptions()
	const form = useZodForm(evaluationDetailsSchema, {
		defaultValues: evaluation ?? { hospitalName: '', summary: '' }
	})
	const { control } = form

	async function deleteEvaluation(evaluationId: string): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t('deleteTitle'),
			message: t('deleteMessage'),
			confirmLabel: t('common:delete'),
			isDestructive: true
		})
		if (!isConfirmed) return
		await runAction('deleteEvaluation', { evaluationId }, t('deleted'))
		onClose()
	}

	return (
		<FormDialog
			title={t(evaluation ? 'edit' : 'add')}
			form={form}
			onSubmit={details =>
				runAction(
					'saveEvaluation',
					{ evaluationId: evaluation?.id ?? null, details },
					t('saved')
				)
			}
			onClose={onClose}
			footer={
				evaluation && (
					<Button
						variant='danger'
						label={t('common:delete')}
						onClick={() => deleteEvaluation(evaluation.id)}
					/>
				)
			}
		>
			<FormTextField
				control={control}
				name='hospitalName'
				label={t('columns.hospitalName')}
				limit={LIMITS.organizationNameLength}
			/>
			<div className='grid grid-cols-2 gap-x-3 gap-y-4 sm:grid-cols-4'>
				<FormSelect
					control={control}
					name='specialty'
					label={t('columns.specialty')}
					options={specialtyOptions}
					className='col-span-2'
				/>
				<FormNumberField control={control} name='year' label={t('columns.year')} />
				<FormNumberField
					control={control}
					name='respondentCount'
					label={t('columns.respondentCount')}
					hint={t('respondentHint', { minCount: LIMITS.minEvaluationRespondentCount })}
				/>
				{SCORE_CATEGORIES.map(category => (
					<FormNumberField
						key={category}
						control={control}
						name={`scores.${category}`}
						label={t(`columns.${category}`)}
						step={0.1}
					/>
				))}
			</div>
			<FormTextField
				isOptional
				control={control}
				name='summary'
				label={t('columns.summary')}
				rows={4}
				limit={EVALUATION_LIMITS.summaryLength}
			/>
		</FormDialog>
	)
}

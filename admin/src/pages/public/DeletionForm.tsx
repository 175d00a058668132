import { Archive, EyeOff, Trash2 } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ApiInput } from '@core/api/operations'
import { deletionContract } from '@core/deletion/deletion.contract'
import { useFormat } from '@core/hooks/useFormat'
import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'

import { Button, Form, FormCheckbox, FormError, IconTile, SubmitButton } from '@admin/components/ui'

const STAGES = [
	{ name: 'now', icon: EyeOff, tone: 'warning' },
	{ name: 'later', icon: Trash2, tone: 'danger' },
	{ name: 'kept', icon: Archive, tone: 'neutral' }
] as const

interface DeletionFormProps {
	email: string
	onSubmit(input: ApiInput<'requestDeletion'>): Promise<void>
	onCancel(): Promise<void>
}

export function DeletionForm({ email, onSubmit, onCancel }: DeletionFormProps): ReactElement {
	const { t } = useTranslation(['deletion', 'common'])
	const date = useFormat().formatDate(Date.now() + LIMITS.deletionDelayMs)
	const form = useZodForm(deletionContract.requestDeletion.input, {
		defaultValues: { shouldEraseContent: false }
	})

	return (
		<Form form={form} onSubmit={onSubmit}>
			<div className='space-y-1'>
				<h1 className='text-display font-bold'>{t('confirmTitle')}</h1>
				<p className='text-secondary text-foreground-muted'>{email}</p>
			</div>
			{STAGES.map(({ name, icon, tone }) => (
				<div key={name} className='flex gap-3'>
					<IconTile icon={icon} tone={tone} />
					<div>
						<h2 className='font-semibold'>{t(`${name}.title`, { date })}</h2>
						<p className='text-secondary text-foreground-muted'>
							{t(`${name}.detail`)}
						</p>
					</div>
				</div>
			))}
			<FormCheckbox
				control={form.control}
				name='shouldEraseContent'
				label={t('eraseContent')}
				hint={t('eraseContentDetail')}
			/>
			<FormError />
			<SubmitButton size='lg' variant='danger' label={t('submit')} />
			<Button
				variant='ghost'
				label={t('common:cancel')}
				onClick={onCancel}
				className='-mt-2'
			/>
		</Form>
	)
}

import { type ReactElement, type ReactNode, useId } from 'react'
import { useTranslation } from 'react-i18next'

import { cn } from '@core/design/cn'

export const INPUT_CLASSES =
	'block min-h-11 w-full rounded-control border bg-surface-elevated px-3 py-2 text-body -outline-offset-1 placeholder:text-foreground-muted disabled:opacity-60 aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger'

export interface FieldProps {
	label: string
	/** Keeps the label for screen readers only. */
	isLabelHidden?: boolean
	isOptional?: boolean
	hint?: string
	/** Replaces the hint. */
	error?: string
	/** Shown at the end of the label's row, such as a counter. */
	annotation?: ReactNode
	className?: string
}

interface ControlAttributes {
	id: string
	'aria-labelledby': string
	'aria-describedby': string | undefined
	'aria-invalid': true | undefined
}

/** The label, hint and error around a control. Spread the attributes that `children` receives on it. */
export function Field({
	children,
	...field
}: FieldProps & { children(attributes: ControlAttributes): ReactNode }): ReactElement {
	const { t } = useTranslation()
	const id = useId()
	const description = field.error ?? field.hint
	return (
		<div className={cn('flex min-w-0 flex-col gap-1.5', field.className)}>
			<div
				className={cn(
					'flex items-baseline gap-1.5 text-caption text-foreground-muted',
					field.isLabelHidden && 'sr-only'
				)}
			>
				<label
					id={`${id}-label`}
					htmlFor={id}
					className='text-label font-semibold text-foreground'
				>
					{field.label}
				</label>
				{field.isOptional && <span>{t('optional')}</span>}
				<span className='ml-auto'>{field.annotation}</span>
			</div>
			{children({
				id,
				'aria-labelledby': `${id}-label`,
				'aria-describedby': description ? `${id}-description` : undefined,
				'aria-invalid': field.error ? true : undefined
			})}
			{description && (
				<p
					id={`${id}-description`}
					role={field.error ? 'alert' : undefined}
					className={cn(
						'text-caption',
						field.error ? 'text-danger' : 'text-foreground-muted'
					)}
				>
					{description}
				</p>
			)}
		</div>
	)
}

import { cva } from 'class-variance-authority'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { cn } from '@core/design/cn'

import { Text } from './Text'

/** The box of every text input and picker. */
export const getFieldBoxClasses = cva(
	'min-h-12 flex-row items-center rounded-control border bg-surface-elevated',
	{
		variants: {
			state: {
				idle: 'border-border',
				focused: 'border-primary-text',
				invalid: 'border-danger'
			}
		},
		defaultVariants: { state: 'idle' }
	}
)

export interface FieldProps {
	label: string
	/** Adds "Optional" beside the label. */
	isOptional?: boolean
	hint?: string
	/** Replaces the hint. */
	error?: string | null
	className?: string
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
	// iOS has no live regions.
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message)
	}, [message])

	if (!message) return null
	return (
		<Text role='alert' variant='caption' tone='danger'>
			{message}
		</Text>
	)
}

/** The label, hint and error around any control. */
export function Field({
	label,
	isOptional,
	hint,
	error,
	counter,
	className,
	children
}: FieldProps & { counter?: ReactNode; children: ReactNode }): ReactElement {
	const { t } = useTranslation()
	return (
		<View className={cn('gap-1.5', className)}>
			<View className='flex-row items-center gap-1.5'>
				<Text variant='label' className='shrink'>
					{label}
				</Text>
				{isOptional && (
					<Text variant='caption' tone='muted'>
						{t('optional')}
					</Text>
				)}
				{counter}
			</View>
			{children}
			<FieldError message={error} />
			{!error && !!hint && (
				<Text variant='caption' tone='muted'>
					{hint}
				</Text>
			)}
		</View>
	)
}

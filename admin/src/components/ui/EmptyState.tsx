import { CircleAlert, type LucideIcon, WifiOff } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { isConnectionError } from '@core/api/api-error'
import type { Tone } from '@core/design/tones'
import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { Button } from './Button'
import { IconTile } from './IconTile'

interface EmptyStateProps {
	icon: LucideIcon
	tone?: Tone
	title: string
	message?: string
	/** A button or link for the next step. */
	action?: ReactNode
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
	return (
		<div className='m-auto flex max-w-sm flex-col items-center gap-1.5 px-4 py-12 text-center'>
			<IconTile icon={icon} tone={tone} size='lg' />
			<h2 className='mt-2.5 text-headline font-bold'>{title}</h2>
			{message && <p className='text-secondary text-foreground-muted'>{message}</p>}
			{action && <div className='mt-3'>{action}</div>}
		</div>
	)
}

export function ErrorState({
	error,
	onRetry
}: {
	error: unknown
	onRetry(): unknown
}): ReactElement {
	const { t } = useTranslation()
	const getErrorMessage = useErrorMessage()
	return (
		<div role='alert' className='m-auto'>
			<EmptyState
				{...(isConnectionError(error)
					? { icon: WifiOff, tone: 'warning' }
					: { icon: CircleAlert, tone: 'danger' })}
				title={t('loadFailed.title')}
				message={getErrorMessage(error)}
				action={<Button variant='tinted' label={t('retry')} onClick={onRetry} />}
			/>
		</div>
	)
}

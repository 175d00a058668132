import { CircleAlert, WifiOff } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { isConnectionError } from '@core/api/api-error'
import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { Button } from './Button'
import { EmptyState } from './EmptyState'

export function ErrorState({
	error,
	onRetry
}: {
	error: unknown
	onRetry(): unknown
}): ReactElement {
	const { t } = useTranslation()
	const getErrorMessage = useErrorMessage()
	const isOffline = isConnectionError(error)
	return (
		<div role='alert' className='m-auto'>
			<EmptyState
				icon={isOffline ? WifiOff : CircleAlert}
				tone={isOffline ? 'warning' : 'danger'}
				title={t('loadFailed.title')}
				message={getErrorMessage(error)}
				action={<Button variant='tinted' label={t('retry')} onClick={onRetry} />}
			/>
		</div>
	)
}

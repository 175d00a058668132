import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { isConnectionError } from '@core/api/api-error'
import { useErrorMessage } from '@core/hooks/useErrorMessage'

import type { PressHandler } from '@/hooks/usePendingPress'

import { EmptyState } from './EmptyState'

interface ErrorStateProps {
	error: unknown
	onRetry: PressHandler
	className?: string
}

export function ErrorState({ error, onRetry, className }: ErrorStateProps): ReactElement {
	const { t } = useTranslation()
	const getErrorMessage = useErrorMessage()
	const isUnreachable = isConnectionError(error)
	return (
		<EmptyState
			icon={isUnreachable ? WifiOff : CircleAlert}
			tone={isUnreachable ? 'warning' : 'danger'}
			title={t('loadFailed.title')}
			message={getErrorMessage(error)}
			action={{ label: t('retry'), onPress: onRetry }}
			className={className}
		/>
	)
}

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { isConnectionError } from '@core/api/api-error'
import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { Notice } from '@/components/ui'
import type { PressHandler } from '@/hooks/usePendingPress'

interface RetryNoticeProps {
	error: unknown
	onRetry: PressHandler
	className?: string
}

/** Reports a failed request beside content that is still on screen. */
export function RetryNotice({ error, onRetry, className }: RetryNoticeProps): ReactElement {
	const { t } = useTranslation()
	const getErrorMessage = useErrorMessage()
	return (
		<Notice
			tone={isConnectionError(error) ? 'warning' : 'danger'}
			message={getErrorMessage(error)}
			action={{ label: t('retry'), onPress: onRetry }}
			className={className}
		/>
	)
}

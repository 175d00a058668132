import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { Button, StatusView } from '@/components/ui'

interface StartFailedScreenProps {
	error: unknown
	onRetry(): Promise<unknown>
}

export function StartFailedScreen({ error, onRetry }: StartFailedScreenProps): ReactElement {
	const { t } = useTranslation(['account', 'common'])
	const getErrorMessage = useErrorMessage()

	return (
		<StatusView
			icon={TriangleAlert}
			tone='warning'
			title={t('startFailed')}
			message={getErrorMessage(error)}
			actions={<Button label={t('common:retry')} onPress={onRetry} />}
		/>
	)
}

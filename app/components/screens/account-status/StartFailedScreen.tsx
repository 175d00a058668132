import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useErrorMessage } from '@core/hooks/useErrorMessage'

import { Button, StatusView } from '@/components/ui'

interface StartFailedScreenProps {
	error: unknown
	onRetry(): Promise<unknown>
	/** Only where signing out would erase nothing: the account has never loaded on this device. */
	onSignOut?(): Promise<void>
}

export function StartFailedScreen({
	error,
	onRetry,
	onSignOut
}: StartFailedScreenProps): ReactElement {
	const { t } = useTranslation(['account', 'common'])
	const getErrorMessage = useErrorMessage()

	return (
		<StatusView
			icon={TriangleAlert}
			tone='warning'
			title={t('startFailed')}
			message={getErrorMessage(error)}
			actions={
				<>
					<Button label={t('common:retry')} onPress={onRetry} />
					{onSignOut && (
						<Button label={t('signOut')} variant='ghost' onPress={onSignOut} />
					)}
				</>
			}
		/>
	)
}

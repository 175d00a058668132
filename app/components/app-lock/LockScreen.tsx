import { useMutation } from '@tanstack/react-query'
import Lock from 'lucide-react-native/icons/lock'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { AppCover, Button, StatusView } from '@/components/ui'
import { useSession } from '@/hooks/useSession'

export function LockScreen({ onUnlocked }: { onUnlocked(): void }): ReactElement {
	const { t } = useTranslation('settings')
	const { deviceAuthenticator } = useSession()
	const { mutate: unlockApp, isPending } = useMutation({
		async mutationFn() {
			// Removing the device's passcode took that passcode, and leaves nothing to check against.
			const hasPasscode = await deviceAuthenticator.isAvailable()
			if (!hasPasscode || (await deviceAuthenticator.authenticateUser(t('appLock.locked'))))
				onUnlocked()
		}
	})

	useEffect(() => unlockApp(), [unlockApp])

	return (
		<AppCover>
			<StatusView
				icon={Lock}
				title={t('appLock.locked')}
				actions={
					<Button
						label={t('appLock.unlock')}
						isLoading={isPending}
						onPress={() => unlockApp()}
					/>
				}
			/>
		</AppCover>
	)
}

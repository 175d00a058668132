import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '../useConfirm'
import { useAppLockSetting } from './useAppLockSetting'

/** Offers the app lock until the user has accepted or declined it on this device. */
export function useAppLockOffer(): void {
	const { t } = useTranslation('settings')
	const { isAvailable, isEnabled, saveSetting } = useAppLockSetting()
	const confirm = useConfirm()
	const { mutate: offerAppLock } = useMutation({
		mutationFn: () =>
			confirm({
				title: t('appLock.offerTitle'),
				message: t('appLock.offerMessage'),
				confirmLabel: t('appLock.offerAccept'),
				cancelLabel: t('appLock.offerDecline')
			}).then(saveSetting)
	})

	useEffect(() => {
		if (isAvailable && isEnabled === null) offerAppLock()
	}, [isAvailable, isEnabled, offerAppLock])
}

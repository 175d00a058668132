import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { requestConfirmation } from '@admin/store/confirmation.store'

export function useConfirmDiscard(): () => Promise<boolean> {
	const { t } = useTranslation()
	return useCallback(() => {
		const { title, message, confirm, cancel } = t('discard', { returnObjects: true })
		return requestConfirmation({
			title,
			message,
			confirmLabel: confirm,
			cancelLabel: cancel,
			isDestructive: true
		})
	}, [t])
}

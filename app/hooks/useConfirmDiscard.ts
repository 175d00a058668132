import { useTranslation } from 'react-i18next'

import { useConfirm } from './useConfirm'

/** Returns a function that asks "Discard your changes?" and resolves to the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
	const { t } = useTranslation()
	const confirm = useConfirm()
	return () =>
		confirm({
			title: t('discard.title'),
			message: t('discard.message'),
			confirmLabel: t('discard.confirm'),
			cancelLabel: t('discard.cancel'),
			isDestructive: true
		})
}

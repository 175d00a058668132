import { useTranslation } from 'react-i18next'

import { detectPersonalData } from '@core/community/personal-data'

import { useConfirm } from '../useConfirm'

/** The returned function resolves to whether to send `texts`. It asks only if they seem to hold personal data. */
export function useConfirmPersonalData(): (...texts: string[]) => Promise<boolean> {
	const { t } = useTranslation(['community', 'common'])
	const confirm = useConfirm()

	return async (...texts) => {
		const kind = detectPersonalData(texts.join('\n'))
		if (kind === null) return true
		return confirm({
			title: t(`personalData.${kind}`),
			message: t('personalData.message'),
			confirmLabel: t('personalData.confirm'),
			cancelLabel: t('common:discard.cancel'),
			isDestructive: true
		})
	}
}

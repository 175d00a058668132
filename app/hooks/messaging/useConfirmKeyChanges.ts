import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { getProfileQueryOptions } from '../directory/useProfileQuery'
import { useConfirm } from '../useConfirm'
import { useMessenger } from './useMessenger'

/** Returns a function that resolves to whether a message may go to `userIds`. It asks when a verified key has changed. */
export function useConfirmKeyChanges(): (userIds: string[]) => Promise<boolean> {
	const { t } = useTranslation('messaging')
	const { contactKeys, session } = useMessenger()
	const queryClient = useQueryClient()
	const confirm = useConfirm()

	async function getName(userId: string): Promise<string> {
		const profile = await queryClient
			.ensureQueryData(getProfileQueryOptions(session, userId))
			.catch(() => null)
		return profile?.name ?? t('unknownMember')
	}

	return async userIds => {
		const changedIds = contactKeys.listChangedVerifiedIds(userIds)
		if (changedIds.length === 0) return true

		const names = await Promise.all(changedIds.map(getName))
		const isConfirmed = await confirm({
			title: t('safety.confirmTitle'),
			message: t('safety.confirmMessage', { names: names.join(', ') }),
			confirmLabel: t('safety.sendAnyway')
		})
		if (isConfirmed)
			changedIds.forEach(userId => contactKeys.setVerifiedKeyVersion(userId, null))
		return isConfirmed
	}
}

import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui'
import { useUnsentMessageCount } from '@/hooks/messaging/useUnsentMessageCount'
import { useConfirm } from '@/hooks/useConfirm'
import { useSession } from '@/hooks/useSession'

export function SignOutButton(): ReactElement {
	const { t } = useTranslation(['settings', 'account'])
	const { signOut } = useSession()
	const confirm = useConfirm()
	const unsentCount = useUnsentMessageCount()

	async function confirmSignOut(): Promise<void> {
		const warning = unsentCount > 0 ? `${t('signOut.unsent', { count: unsentCount })}\n\n` : ''
		const isConfirmed = await confirm({
			title: t('signOut.title'),
			message: warning + t('signOut.message'),
			confirmLabel: t('account:signOut'),
			isDestructive: true
		})
		if (isConfirmed) await signOut()
	}

	return (
		<Button
			variant='danger'
			icon={LogOut}
			label={t('account:signOut')}
			onPress={confirmSignOut}
			className='mt-2'
		/>
	)
}

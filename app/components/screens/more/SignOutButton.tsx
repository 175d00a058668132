import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Button } from '@/components/ui'
import { usePostQueue } from '@/hooks/community/usePostQueue'
import { useUnsentMessageCount } from '@/hooks/messaging/useUnsentMessageCount'
import { useConfirm } from '@/hooks/useConfirm'
import { useSession } from '@/hooks/useSession'

export function SignOutButton(): ReactElement {
	const { t } = useTranslation(['settings', 'account'])
	const { signOut } = useSession()
	const confirm = useConfirm()
	const messageCount = useUnsentMessageCount()
	const postCount = useStore(usePostQueue().store, state => state.posts.length)

	async function confirmSignOut(): Promise<void> {
		const paragraphs = [
			messageCount > 0 && t('signOut.unsent', { count: messageCount }),
			postCount > 0 && t('signOut.unsentPosts', { count: postCount }),
			t('signOut.message')
		]
		const isConfirmed = await confirm({
			title: t('signOut.title'),
			message: paragraphs.filter(Boolean).join('\n\n'),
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

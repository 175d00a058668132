import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { UserBlock } from '@core/directory/user-block'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'

import { fetchBlocks, setUserBlocked } from '@/services/directory/block.service'

import { COMMUNITY_KEYS } from '../community/community-cache'
import { useConfirm } from '../useConfirm'
import { useSession } from '../useSession'
import { useToast } from '../useToast'

const USER_BLOCKS_KEY = ['userBlocks']

interface UserBlockControls {
	isBlocked: boolean
	/** Asks for confirmation first. */
	blockUser(name: string): Promise<void>
	unblockUser(): Promise<void>
}

export function useUserBlocksQuery(): PagedQuery<UserBlock> {
	const session = useSession()
	return usePagedQuery({
		queryKey: USER_BLOCKS_KEY,
		fetchPage: cursor => fetchBlocks(session, cursor),
		isPersisted: true,
		staleTime: 0
	})
}

export function useUserBlock(userId: string): UserBlockControls {
	const { t } = useTranslation('directory')
	const { showSuccess } = useToast()
	const session = useSession()
	const queryClient = useQueryClient()
	const confirm = useConfirm()
	const isBlocked = useStore(
		session.blocks,
		state => state.value?.some(block => block.id === userId) ?? false
	)

	async function saveBlock(shouldBlock: boolean): Promise<void> {
		await setUserBlocked(session, userId, shouldBlock)
		showSuccess(shouldBlock ? t('block.blocked') : t('block.unblocked'))
		void queryClient.invalidateQueries({ queryKey: USER_BLOCKS_KEY })
		// The server filters boards and comments by the block list.
		void queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.all })
	}

	async function blockUser(name: string): Promise<void> {
		const isConfirmed = await confirm({
			title: t('block.title', { name }),
			message: t('block.message'),
			confirmLabel: t('block.block'),
			isDestructive: true
		})
		if (isConfirmed) await saveBlock(true)
	}

	return { isBlocked, blockUser, unblockUser: () => saveBlock(false) }
}

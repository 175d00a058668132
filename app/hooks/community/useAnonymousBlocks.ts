import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { AnonymousBlock } from '@core/community/post'
import { type PagedQuery, usePagedQuery } from '@core/hooks/usePagedQuery'

import { useConfirm } from '../useConfirm'
import { useSession } from '../useSession'
import { useToast } from '../useToast'
import { COMMUNITY_KEYS } from './community-cache'

interface AnonymousBlockControls {
	/** Asks for confirmation first. */
	blockHandle(postId: string, anonHandle: number): Promise<void>
	unblockHandle(postId: string, anonHandle: number): Promise<void>
}

export function useAnonymousBlocksQuery(): PagedQuery<AnonymousBlock> {
	const { callApi } = useSession()
	return usePagedQuery({
		queryKey: COMMUNITY_KEYS.anonymousBlocks,
		fetchPage: cursor => callApi('listAnonymousBlocks', { cursor }),
		isPersisted: true
	})
}

export function useAnonymousBlockControls(): AnonymousBlockControls {
	const { t } = useTranslation(['community', 'directory'])
	const { callApi } = useSession()
	const { showSuccess } = useToast()
	const queryClient = useQueryClient()
	const confirm = useConfirm()

	function finishChange(message: string): Promise<void> {
		showSuccess(message)
		return queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.all })
	}

	return {
		async blockHandle(postId, anonHandle) {
			const isConfirmed = await confirm({
				title: t('directory:block.title', { name: t('author.anonHandle', { anonHandle }) }),
				message: t('block.message'),
				confirmLabel: t('directory:block.block'),
				isDestructive: true
			})
			if (!isConfirmed) return
			await callApi('blockAnonymousAuthor', { postId, anonHandle })
			await finishChange(t('directory:block.blocked'))
		},
		async unblockHandle(postId, anonHandle) {
			await callApi('unblockAnonymousAuthor', { postId, anonHandle })
			await finishChange(t('directory:block.unblocked'))
		}
	}
}

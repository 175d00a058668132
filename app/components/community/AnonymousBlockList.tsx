import VenetianMask from 'lucide-react-native/icons/venetian-mask'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PagedList } from '@/components/layout'
import { Button, EmptyState, ListRow } from '@/components/ui'
import {
	useAnonymousBlockControls,
	useAnonymousBlocksQuery
} from '@/hooks/community/useAnonymousBlocks'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { AuthorAvatar } from './AuthorAvatar'

/** The body of a screen. */
export function AnonymousBlockList(): ReactElement {
	const { t } = useTranslation(['community', 'directory'])
	const navigation = useAppNavigation()
	const query = useAnonymousBlocksQuery()
	const { unblockHandle } = useAnonymousBlockControls()

	return (
		<PagedList
			query={query}
			variant='rows'
			keyExtractor={block => block.id}
			renderItem={({ postId, postTitle, anonHandle }) => (
				<ListRow
					leading={<AuthorAvatar author={{ kind: 'anonymous', anonHandle }} size={48} />}
					title={postTitle ?? t('block.hiddenPost')}
					subtitle={t('block.rowSubtitle', { anonHandle })}
					onPress={() => navigation.navigate('PostDetail', { postId })}
					accessory={
						<Button
							size='sm'
							variant='tinted'
							label={t('directory:block.unblock')}
							onPress={() => unblockHandle(postId, anonHandle)}
						/>
					}
					className='px-4'
				/>
			)}
			empty={
				<EmptyState
					icon={VenetianMask}
					title={t('block.emptyTitle')}
					message={t('block.emptyMessage')}
				/>
			}
		/>
	)
}

import Ban from 'lucide-react-native/icons/ban'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { UserBlock } from '@core/directory/user-block'
import { useFormat } from '@core/hooks/useFormat'

import { MemberAvatar } from '@/components/directory/MemberAvatar'
import { PagedList } from '@/components/layout'
import { Button, EmptyState, ListRow, RowGroup, RowsSkeleton } from '@/components/ui'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'
import { useUserBlock, useUserBlocksQuery } from '@/hooks/directory/useUserBlock'

export function BlockedMemberList(): ReactElement {
	const { t } = useTranslation('settings')
	const query = useUserBlocksQuery()

	return (
		<PagedList
			query={query}
			keyExtractor={block => block.id}
			renderItem={block => <BlockedMemberCard block={block} />}
			skeleton={<RowsSkeleton count={3} />}
			empty={
				<EmptyState
					icon={Ban}
					title={t('blocked.emptyTitle')}
					message={t('blocked.emptyMessage')}
				/>
			}
		/>
	)
}

function BlockedMemberCard({ block }: { block: UserBlock }): ReactElement {
	const { t } = useTranslation(['settings', 'common', 'directory'])
	const { formatDate } = useFormat()
	const { unblockUser } = useUserBlock(block.id)
	const profile = useProfileQuery(block.id).data
	const name =
		profile === null ? t('directory:unavailableMember') : (profile?.name ?? t('common:loading'))

	return (
		<RowGroup>
			<ListRow
				leading={<MemberAvatar member={profile ?? { id: block.id, name: '' }} />}
				title={name}
				subtitle={t('blocked.since', { date: formatDate(block.createdAt) })}
				accessory={
					<Button
						size='sm'
						variant='tinted'
						label={t('directory:block.unblock')}
						accessibilityLabel={t('blocked.unblockMember', { name })}
						onPress={unblockUser}
					/>
				}
			/>
		</RowGroup>
	)
}

import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LIMITS } from '@core/limits'

import { ListRow, RowGroup } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { PeerPicker } from './PeerPicker'

export function NewChatScreen(): ReactElement {
	const { t } = useTranslation('messaging')
	const navigation = useAppNavigation()

	return (
		<PeerPicker
			title={t('newChat')}
			whisperTtlSec={null}
			header={
				<RowGroup>
					<ListRow
						icon={Users}
						tone='primary'
						iconSize='md'
						title={t('newGroup')}
						subtitle={t('group.hint', { maxCount: LIMITS.groupMemberCount })}
						onPress={() => navigation.replace('NewGroup')}
					/>
				</RowGroup>
			}
		/>
	)
}

import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AnonymousBlockList } from '@/components/community/AnonymousBlockList'
import { Screen, ScreenHeader } from '@/components/layout'
import { Chip, ChipRow } from '@/components/ui'

import { BlockedMemberList } from './BlockedMemberList'

const LIST_NAMES = ['members', 'anonymous'] as const

export function BlockedUsersScreen(): ReactElement {
	const { t } = useTranslation('settings')
	const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('members')

	return (
		<Screen>
			<ScreenHeader title={t('blocked.title')} />
			<View className='px-4 pb-2 pt-3.5'>
				<ChipRow>
					{LIST_NAMES.map(name => (
						<Chip
							key={name}
							role='radio'
							label={t(`blocked.${name}`)}
							isSelected={name === listName}
							onPress={() => setListName(name)}
						/>
					))}
				</ChipRow>
			</View>
			{listName === 'members' ? <BlockedMemberList /> : <AnonymousBlockList />}
		</Screen>
	)
}

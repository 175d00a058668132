import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { MemberDescription } from '@core/directory/member-subtitle'

import { Icon, Text } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'

import { type AvatarMember, MemberAvatar } from './MemberAvatar'

export function ProfileHero({
	member
}: {
	member: AvatarMember & MemberDescription
}): ReactElement {
	const { t } = useTranslation('directory')
	const getSubtitle = useMemberSubtitle()

	return (
		<View className='items-center gap-1 pb-2'>
			<View className='mb-1 rounded-full border-[3px] border-primary-text p-[3px]'>
				<MemberAvatar member={member} size={76} />
			</View>
			<View className='max-w-full flex-row items-center gap-1.5'>
				<Text role='heading' variant='display' className='shrink text-center'>
					{member.name}
				</Text>
				<Icon
					icon={BadgeCheck}
					size={20}
					tone='primary'
					accessibilityLabel={t('verified')}
				/>
			</View>
			<Text variant='secondary' tone='muted' className='text-center'>
				{getSubtitle(member)}
			</Text>
		</View>
	)
}

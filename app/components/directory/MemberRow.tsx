import type { ReactElement } from 'react'

import type { Profile } from '@core/directory/profile'

import { ListRow, type ListRowProps } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'

import { MemberAvatar } from './MemberAvatar'

interface MemberRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
	profile: Profile
}

export function MemberRow({ profile, ...rowProps }: MemberRowProps): ReactElement {
	const getSubtitle = useMemberSubtitle()
	return (
		<ListRow
			leading={<MemberAvatar member={profile} />}
			title={profile.name}
			subtitle={getSubtitle(profile)}
			{...rowProps}
		/>
	)
}

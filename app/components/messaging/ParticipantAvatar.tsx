import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'

import { MemberAvatar } from '@/components/directory/MemberAvatar'
import { Avatar } from '@/components/ui'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'

export function ParticipantAvatar({
	userId,
	size
}: {
	userId: string
	size?: number
}): ReactElement {
	const { data: profile } = useProfileQuery(userId)
	return profile ? (
		<MemberAvatar member={profile} size={size} />
	) : (
		<Avatar icon={UserRound} tone='neutral' size={size} />
	)
}

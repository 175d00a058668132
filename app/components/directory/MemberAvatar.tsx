import type { ReactElement } from 'react'

import { Avatar } from '@/components/ui'
import { useSharedImageSource } from '@/hooks/media/useSharedImageSource'

export interface AvatarMember {
	id: string
	name: string
	photoPath?: string | null
}

export function MemberAvatar({
	member,
	size
}: {
	member: AvatarMember
	size?: number
}): ReactElement {
	const source = useSharedImageSource(member.photoPath ?? null)
	return <Avatar name={member.name} seed={member.id} source={source} size={size} />
}

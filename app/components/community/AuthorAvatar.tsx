import UserRoundX from 'lucide-react-native/icons/user-round-x'
import VenetianMask from 'lucide-react-native/icons/venetian-mask'
import type { ReactElement } from 'react'

import type { Author } from '@core/community/post'

import { MemberAvatar } from '@/components/directory/MemberAvatar'
import { Avatar, type Tone } from '@/components/ui'

const HANDLE_TONES: Tone[] = ['primary', 'info', 'success', 'warning', 'danger']

export function AuthorAvatar({ author, size }: { author: Author; size: number }): ReactElement {
	if (author.kind === 'named') return <MemberAvatar member={author} size={size} />
	if (author.kind !== 'anonymous') return <Avatar icon={UserRoundX} tone='neutral' size={size} />

	const tone = HANDLE_TONES[(author.anonHandle - 1) % HANDLE_TONES.length]
	return <Avatar icon={VenetianMask} tone={tone} size={size} />
}

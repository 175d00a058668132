import type { ReactElement } from 'react'

import { Avatar, TextLink } from '@admin/components/ui'

export function MemberLink({ userId, label }: { userId: string; label: string }): ReactElement {
	return <TextLink path={`/members?id=${userId}`} label={label} />
}

/** A person in a table. */
export function MemberCell({
	userId,
	name,
	email
}: {
	userId: string
	name: string
	email: string
}): ReactElement {
	return (
		<div className='flex items-center gap-3'>
			<Avatar name={name || email} />
			<div className='max-w-64'>
				<p className='font-semibold'>{name}</p>
				<p className='text-caption text-foreground-muted'>
					<MemberLink userId={userId} label={email} />
				</p>
			</div>
		</div>
	)
}

import type { ReactElement } from 'react'

import { getInitials } from '@core/design/initials'

/** Decorative: show the name as text beside it. */
export function Avatar({ name }: { name: string }): ReactElement {
	return (
		<span
			aria-hidden
			className='grid size-10 shrink-0 place-items-center rounded-full bg-primary-text/12 text-label font-bold text-primary-text'
		>
			{getInitials(name)}
		</span>
	)
}

import type { ReactElement } from 'react'
import { Link } from 'react-router'

export function TextLink({ path, label }: { path: string; label: string }): ReactElement {
	return (
		<Link
			to={path}
			className='rounded-sm underline decoration-foreground-muted/40 underline-offset-2 hover:text-primary-text hover:decoration-current'
		>
			{label}
		</Link>
	)
}

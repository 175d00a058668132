import type { ReactElement } from 'react'

export function ShortcutHint({ text }: { text: string }): ReactElement {
	return <p className='mr-auto hidden text-caption text-foreground-muted lg:block'>{text}</p>
}

import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { type Action, Button } from './Button'
import type { IconComponent } from './Icon'
import { ListRow } from './ListRow'

interface ComposerLockProps {
	title: string
	/** Why the user cannot write here. */
	message?: string
	icon?: IconComponent
	/** What lifts the lock, such as "Join" or "Unblock". */
	action?: Action
}

/** Replaces a `ComposerBar` where the user may read but not write. */
export function ComposerLock({
	title,
	message,
	icon = Lock,
	action
}: ComposerLockProps): ReactElement {
	const insets = useSafeAreaInsets()
	return (
		<View
			className='border-t border-border bg-surface px-4'
			style={{ paddingBottom: insets.bottom }}
		>
			<ListRow
				icon={icon}
				iconSize='md'
				title={title}
				subtitle={message}
				accessory={action && <Button {...action} size='sm' />}
			/>
		</View>
	)
}

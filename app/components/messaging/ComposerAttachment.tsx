import X from 'lucide-react-native/icons/x'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/ui'

/** A removable strip above the input, for a quoted message or a photo. */
export function ComposerAttachment({
	removeLabel,
	onRemove,
	children
}: PropsWithChildren<{ removeLabel: string; onRemove(): void }>): ReactElement {
	return (
		<View className='flex-row items-center rounded-control border border-border bg-surface-elevated py-1.5 pl-2.5'>
			<View className='flex-1 flex-row items-center gap-2.5'>{children}</View>
			<IconButton
				icon={X}
				variant='plain'
				tone='muted'
				accessibilityLabel={removeLabel}
				onPress={onRemove}
			/>
		</View>
	)
}

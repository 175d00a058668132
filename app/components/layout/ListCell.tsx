import { useFlashListContext } from '@shopify/flash-list'
import type { ComponentPropsWithRef, ReactElement } from 'react'
import { View } from 'react-native'

interface ListCellProps extends ComponentPropsWithRef<typeof View> {
	index: number
}

/**
 * FlashList throws when a cell's layout event arrives after the list has shrunk below its index.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
	const list = useFlashListContext()
	return (
		<View
			{...viewProps}
			onLayout={event => {
				if (list?.getRef()?.getLayout(index)) onLayout?.(event)
			}}
		/>
	)
}

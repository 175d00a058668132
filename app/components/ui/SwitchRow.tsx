import type { ReactElement } from 'react'
import { Switch } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

import { ListRow, type ListRowProps } from './ListRow'

export interface SwitchRowProps extends Pick<
	ListRowProps,
	'title' | 'subtitle' | 'icon' | 'tone' | 'disabled' | 'className'
> {
	value: boolean
	onChange: (value: boolean) => void
}

/** A `ListRow` that ends in the system switch. */
export function SwitchRow({
	value,
	onChange,
	disabled,
	...rowProps
}: SwitchRowProps): ReactElement {
	const { colors } = useTheme()
	return (
		<ListRow
			{...rowProps}
			accessory={
				<Switch
					// On a phone, `Switch` ignores `aria-label`.
					accessibilityLabel={rowProps.title}
					value={value}
					onValueChange={onChange}
					disabled={disabled}
					thumbColor={colors.onPrimary}
					trackColor={{ false: colors.foregroundMuted, true: colors.primary }}
				/>
			}
		/>
	)
}

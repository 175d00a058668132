import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import type { ReactElement } from 'react'

import { Icon } from './Icon'

const GLYPHS = {
	circle: { selected: CircleCheck, unselected: Circle },
	square: { selected: SquareCheck, unselected: Square }
}

interface SelectionMarkProps {
	isSelected: boolean
	shape?: keyof typeof GLYPHS
}

/** Decorative: the control around it carries the role and the checked state. */
export function SelectionMark({ isSelected, shape = 'circle' }: SelectionMarkProps): ReactElement {
	const { selected, unselected } = GLYPHS[shape]
	return (
		<Icon
			icon={isSelected ? selected : unselected}
			size={24}
			tone={isSelected ? 'primary' : 'muted'}
		/>
	)
}

import { type ReactElement, type ReactNode, useRef } from 'react'

import type { Tone } from '@core/design/tones'

import { useToast } from '@/hooks/useToast'

import type { Action } from './Button'
import type { IconComponent } from './Icon'
import { ListRow } from './ListRow'
import { Sheet, type SheetProps } from './Sheet'

export interface SheetAction extends Action {
	icon: IconComponent
	description?: string
	/** `danger` for destructive actions, which go last. */
	tone?: Tone
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
	/** `false` and `null` entries are left out: `[isAuthor && editAction]`. */
	actions: readonly (SheetAction | false | null)[]
	/** Shown above the actions. */
	children?: ReactNode
}

/** The chosen action runs after the sheet has closed, so it may open another sheet or a system picker. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
	const { showError } = useToast()
	const selectedActionRef = useRef<SheetAction | null>(null)

	function selectAction(action: SheetAction): void {
		selectedActionRef.current = action
		sheetProps.onClose()
	}

	async function runSelectedAction(): Promise<void> {
		const action = selectedActionRef.current
		selectedActionRef.current = null
		await action?.onPress()
	}

	return (
		<Sheet
			{...sheetProps}
			onClosed={() => void runSelectedAction().catch(showError)}
			className='gap-0'
		>
			{children}
			{actions.map(
				action =>
					action && (
						<ListRow
							key={action.label}
							title={action.label}
							subtitle={action.description}
							accessibilityLabel={action.label}
							icon={action.icon}
							tone={action.tone ?? 'primary'}
							hasChevron={false}
							onPress={() => selectAction(action)}
						/>
					)
			)}
		</Sheet>
	)
}

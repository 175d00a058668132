import * as RadixDialog from '@radix-ui/react-dialog'
import { X } from 'lucide-react'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { cn } from '@core/design/cn'

import { IconButton } from './Button'

const WIDTH_CLASSES = { sm: 'max-w-md', md: 'max-w-xl', lg: 'max-w-4xl' }

export interface DialogProps {
	title: string
	description?: string
	size?: keyof typeof WIDTH_CLASSES
	role?: 'dialog' | 'alertdialog'
	/** Buttons, which stay in view while the body scrolls. */
	footer?: ReactNode
	children?: ReactNode
	onClose(): void
}

/** Open for as long as it is rendered. */
export function Dialog({
	title,
	description,
	size = 'md',
	role = 'dialog',
	footer,
	children,
	onClose
}: DialogProps): ReactElement {
	const { t } = useTranslation()
	// Radix returns focus only to its own `Trigger`, and these dialogs are opened by state.
	const [opener] = useState(() => document.activeElement as HTMLElement | null)

	return (
		<RadixDialog.Root open onOpenChange={onClose}>
			<RadixDialog.Portal>
				<RadixDialog.Overlay className='fixed inset-0 z-40 flex items-center justify-center bg-black/50 p-4'>
					<RadixDialog.Content
						role={role}
						{...(!description && { 'aria-describedby': undefined })}
						onCloseAutoFocus={() => opener?.focus()}
						onEscapeKeyDown={event => event.isComposing && event.preventDefault()}
						className={cn(
							'relative flex max-h-full w-full flex-col rounded-sheet border bg-surface pb-2 shadow-2xl outline-none',
							WIDTH_CLASSES[size]
						)}
					>
						<div className='space-y-1.5 pb-2 pl-6 pr-16 pt-6'>
							<RadixDialog.Title className='text-title font-bold'>
								{title}
							</RadixDialog.Title>
							{description && (
								<RadixDialog.Description className='text-secondary text-foreground-muted'>
									{description}
								</RadixDialog.Description>
							)}
						</div>
						{children && (
							<div className='relative overflow-y-auto px-6 py-3'>{children}</div>
						)}
						{footer && (
							<div className='flex flex-wrap items-center justify-end gap-2.5 px-6 py-4'>
								{footer}
							</div>
						)}
						<IconButton
							icon={X}
							label={t('close')}
							onClick={onClose}
							className='absolute right-4 top-4'
						/>
					</RadixDialog.Content>
				</RadixDialog.Overlay>
			</RadixDialog.Portal>
		</RadixDialog.Root>
	)
}

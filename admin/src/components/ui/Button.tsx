import { type VariantProps, cva } from 'class-variance-authority'
import { LoaderCircle, type LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactElement } from 'react'

import { cn } from '@core/design/cn'

import { usePendingAction } from '@admin/hooks/usePendingAction'

export const getButtonClasses = cva(
	'relative inline-flex shrink-0 items-center justify-center gap-2 whitespace-nowrap font-semibold transition active:opacity-80 disabled:pointer-events-none disabled:opacity-50',
	{
		variants: {
			variant: {
				primary: 'bg-primary text-on-primary hover:brightness-95',
				secondary: 'bg-surface-elevated text-foreground hover:bg-border',
				tinted: 'bg-primary-text/12 text-primary-text ring-inset ring-primary-text/40 hover:ring-1',
				danger: 'bg-danger/12 text-danger ring-inset ring-danger/40 hover:ring-1',
				ghost: 'text-foreground-muted hover:bg-foreground-muted/12 hover:text-foreground'
			},
			size: {
				lg: 'h-[50px] rounded-control px-5 text-headline',
				md: 'h-11 rounded-control px-4 text-body',
				sm: 'h-[34px] rounded-full px-3.5 text-label',
				icon: 'size-10 rounded-full'
			}
		},
		defaultVariants: { variant: 'primary', size: 'md' }
	}
)

export interface ButtonProps
	extends
		Omit<ComponentProps<'button'>, 'onClick' | 'children'>,
		VariantProps<typeof getButtonClasses> {
	label: string
	icon?: LucideIcon
	isLoading?: boolean
	/** While a returned promise is pending, the button shows a spinner and ignores clicks. A rejection becomes a toast. */
	onClick?(): unknown
}

export function Button({
	label,
	icon: Icon,
	variant,
	size,
	isLoading = false,
	onClick,
	className,
	...props
}: ButtonProps): ReactElement {
	const [isPending, startAction] = usePendingAction(isLoading ? undefined : onClick)
	const isBusy = isLoading || isPending
	return (
		<button
			type='button'
			aria-busy={isBusy}
			onClick={startAction}
			className={cn(getButtonClasses({ variant, size }), className)}
			{...props}
		>
			<span className={cn('flex items-center gap-1.5', isBusy && 'opacity-0')}>
				{Icon && <Icon size={size === 'sm' ? 15 : 18} />}
				<span className={cn(size === 'icon' && 'sr-only')}>{label}</span>
			</span>
			{isBusy && <LoaderCircle size={18} className='absolute animate-spin' />}
		</button>
	)
}

export function IconButton(props: Omit<ButtonProps, 'size'> & { icon: LucideIcon }): ReactElement {
	return <Button variant='ghost' size='icon' title={props.label} {...props} />
}

import { type ReactElement, type ReactNode, useEffect, useRef } from 'react'

import { cn } from '@core/design/cn'
import type { PagedQuery } from '@core/hooks/usePagedQuery'

import { PagedView } from './PagedView'
import { Skeleton } from './Skeleton'

interface PagedCardsProps<Item> {
	query: PagedQuery<Item>
	empty: ReactNode
	renderItem(item: Item): ReactNode
}

export function PagedCards<Item extends { id: string }>({
	renderItem,
	...props
}: PagedCardsProps<Item>): ReactElement {
	return (
		<PagedView {...props} skeleton={<Skeleton count={6} className='h-[66px] rounded-card' />}>
			{items => (
				<ul className='space-y-2.5'>
					{items.map(item => (
						<li key={item.id}>{renderItem(item)}</li>
					))}
				</ul>
			)}
		</PagedView>
	)
}

interface ListCardProps {
	title: string
	subtitle?: ReactNode
	leading?: ReactNode
	trailing?: ReactNode
	/** A row of badges below the subtitle. */
	children?: ReactNode
	isSelected: boolean
	onClick(): void
}

export function ListCard({
	title,
	subtitle,
	leading,
	trailing,
	children,
	isSelected,
	onClick
}: ListCardProps): ReactElement {
	const buttonRef = useRef<HTMLButtonElement>(null)
	useEffect(() => {
		if (isSelected) buttonRef.current?.scrollIntoView({ block: 'nearest' })
	}, [isSelected])

	return (
		<button
			ref={buttonRef}
			type='button'
			aria-current={isSelected}
			onClick={onClick}
			className={cn(
				'flex w-full scroll-my-2 items-center gap-3 rounded-card border bg-surface p-3 text-left transition',
				isSelected ? 'border-primary-text' : 'hover:border-foreground-muted'
			)}
		>
			{leading}
			<span className='flex min-w-0 flex-1 flex-col gap-0.5'>
				<span className='truncate text-secondary font-semibold'>{title}</span>
				<span className='truncate text-caption text-foreground-muted'>{subtitle}</span>
				<span className='mt-1 flex flex-wrap gap-1 empty:hidden'>{children}</span>
			</span>
			<span className='shrink-0 text-caption text-foreground-muted empty:hidden'>
				{trailing}
			</span>
		</button>
	)
}

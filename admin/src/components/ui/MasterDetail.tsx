import { MousePointerClick } from 'lucide-react'
import { Children, type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { cn } from '@core/design/cn'
import type { PagedQuery } from '@core/hooks/usePagedQuery'

import { Card } from './Card'
import { EmptyState } from './EmptyState'
import { PageHeader } from './PageFrame'
import { PagedView } from './QueryView'
import { Skeleton } from './Skeleton'

interface MasterDetailProps {
	title: string
	actions?: ReactNode
	filters?: ReactNode
	list: ReactNode
	/** A `DetailPane`, or nothing while no item is selected. */
	children: ReactNode
}

/** A whole page: a list, and beside it the selected item. Each side scrolls by itself. */
export function MasterDetail({
	title,
	actions,
	filters,
	list,
	children
}: MasterDetailProps): ReactElement {
	const { t } = useTranslation('console')
	return (
		<div className='flex flex-col gap-4 p-4 md:h-full md:flex-row lg:gap-6 lg:p-6'>
			<div className='flex max-h-96 shrink-0 flex-col gap-2.5 md:max-h-none md:w-72 xl:w-[352px]'>
				<PageHeader title={title} actions={actions} />
				{filters}
				<div className='relative -m-1 flex-1 overflow-y-auto p-1'>{list}</div>
			</div>
			<Card className='flex min-w-0 flex-1 flex-col overflow-hidden p-0'>
				{Children.toArray(children).length > 0 ? (
					children
				) : (
					<EmptyState
						icon={MousePointerClick}
						tone='neutral'
						title={t('noSelection.title')}
						message={t('noSelection.message')}
					/>
				)}
			</Card>
		</div>
	)
}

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

interface DetailPaneProps {
	title: string
	subtitle?: ReactNode
	badges?: ReactNode
	/** Buttons, which stay in view while the body scrolls. */
	footer?: ReactNode
	children: ReactNode
}

export function DetailPane({
	title,
	subtitle,
	badges,
	footer,
	children
}: DetailPaneProps): ReactElement {
	return (
		<section aria-label={title} className='flex min-h-0 flex-1 flex-col'>
			<div className='flex flex-wrap items-center gap-x-4 gap-y-2 px-6 pb-3 pt-6'>
				<div className='min-w-0 flex-1 basis-48'>
					<h2 className='text-title font-bold'>{title}</h2>
					<p className='mt-0.5 text-secondary text-foreground-muted'>{subtitle}</p>
				</div>
				<div className='flex flex-wrap items-center gap-1.5'>{badges}</div>
			</div>
			{/* Focusable, so that it scrolls from the keyboard when it holds no control. */}
			<div
				tabIndex={0}
				className='relative flex flex-1 flex-col gap-4 overflow-y-auto px-6 pt-1 -outline-offset-2 last:pb-6'
			>
				{children}
			</div>
			{footer && (
				<div className='flex flex-wrap items-center justify-end gap-3 px-6 pb-6 pt-4'>
					{footer}
				</div>
			)}
		</section>
	)
}

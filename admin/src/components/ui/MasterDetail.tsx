import { MousePointerClick } from 'lucide-react'
import { Children, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from './Card'
import { EmptyState } from './EmptyState'
import { PageHeader } from './PageFrame'

interface MasterDetailProps {
	title: string
	filters?: ReactNode
	list: ReactNode
	/** A `DetailPane`, or nothing while no item is selected. */
	children: ReactNode
}

/** A whole page: a list, and beside it the selected item. Each side scrolls by itself. */
export function MasterDetail({ title, filters, list, children }: MasterDetailProps): ReactElement {
	const { t } = useTranslation('console')
	return (
		<div className='flex flex-col gap-4 p-4 md:h-full md:flex-row lg:gap-6 lg:p-6'>
			<div className='flex max-h-96 shrink-0 flex-col gap-2.5 md:max-h-none md:w-72 xl:w-[352px]'>
				<PageHeader title={title} />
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

import { ArrowLeft } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'

import { getButtonClasses } from './Button'
import { DocumentTitle } from './DocumentTitle'

interface PageHeaderProps {
	title: string
	description?: string
	/** Adds a back link to this path. */
	backPath?: string
	actions?: ReactNode
}

export function PageHeader({
	title,
	description,
	backPath,
	actions
}: PageHeaderProps): ReactElement {
	const { t } = useTranslation()
	return (
		<div className='flex flex-wrap items-center gap-3'>
			<DocumentTitle title={title} />
			{backPath && (
				<Link
					to={backPath}
					aria-label={t('back')}
					className={getButtonClasses({ variant: 'secondary', size: 'icon' })}
				>
					<ArrowLeft size={18} />
				</Link>
			)}
			<div className='min-w-0 flex-1 basis-32'>
				<h1 className='text-display font-bold'>{title}</h1>
				{description && (
					<p className='mt-0.5 text-secondary text-foreground-muted'>{description}</p>
				)}
			</div>
			{actions && <div className='flex flex-wrap items-center gap-2.5'>{actions}</div>}
		</div>
	)
}

export function PageFrame({
	filters,
	children,
	...headerProps
}: PageHeaderProps & { filters?: ReactNode; children?: ReactNode }): ReactElement {
	return (
		<div className='mx-auto flex max-w-[1400px] flex-col gap-4 p-4 lg:p-6'>
			<PageHeader {...headerProps} />
			{filters && <div className='flex flex-wrap items-end gap-3'>{filters}</div>}
			{children}
		</div>
	)
}

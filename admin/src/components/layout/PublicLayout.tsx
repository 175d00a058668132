import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Link, ScrollRestoration } from 'react-router'

import { cn } from '@core/design/cn'
import { useLanguage } from '@core/hooks/useLanguage'
import { LEGAL_DOCUMENTS, LEGAL_DOCUMENT_NAMES } from '@core/legal/legal-documents'

import { DocumentTitle } from '@admin/components/ui/DocumentTitle'

import { AppearanceControls } from './AppearanceControls'
import { Brand } from './Brand'

interface PublicLayoutProps {
	/** The title of the browser tab. */
	title: string
	isWide?: boolean
	children: ReactNode
}

/** The frame of every page that needs no moderator rights. */
export function PublicLayout({ title, isWide, children }: PublicLayoutProps): ReactElement {
	const { t } = useTranslation('account')
	const language = useLanguage()
	const links = [
		...LEGAL_DOCUMENT_NAMES.map(name => ({
			path: `/${name}`,
			label: LEGAL_DOCUMENTS[name][language].title
		})),
		{ path: '/delete-account', label: t('deleteAccount') }
	]

	return (
		<div className='flex min-h-dvh flex-col gap-6 bg-gradient-to-b from-gradient-top to-background bg-[length:100%_28rem] bg-no-repeat p-4 sm:p-6'>
			<DocumentTitle title={title} />
			<ScrollRestoration />
			<header className='flex flex-wrap items-center justify-between gap-3'>
				<Brand />
				<AppearanceControls />
			</header>
			<main
				className={cn(
					'm-auto w-full rounded-sheet border bg-surface p-6 sm:p-8',
					isWide ? 'max-w-3xl' : 'max-w-md'
				)}
			>
				{children}
			</main>
			<footer className='flex flex-wrap justify-center gap-x-6 text-label text-foreground-muted'>
				{links.map(({ path, label }) => (
					<Link
						key={path}
						to={path}
						className='py-3 hover:text-foreground hover:underline'
					>
						{label}
					</Link>
				))}
			</footer>
		</div>
	)
}

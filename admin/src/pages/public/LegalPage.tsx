import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useLanguage } from '@core/hooks/useLanguage'
import { formatCalendarDate } from '@core/i18n/format'
import { LEGAL_DOCUMENTS, LEGAL_VERSION, type LegalDocumentName } from '@core/legal/legal-documents'

import { PublicLayout } from '@admin/components/layout/PublicLayout'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

function LegalPage({ name }: { name: LegalDocumentName }): ReactElement {
	const { t } = useTranslation('account')
	const { contactEmail } = useConsoleServices()
	const language = useLanguage()
	const { title, sections } = LEGAL_DOCUMENTS[name][language]

	return (
		<PublicLayout isWide title={title}>
			<h1 className='text-display font-bold'>{title}</h1>
			<p className='mt-1 text-secondary text-foreground-muted'>
				{t('legal.effectiveDate', {
					date: formatCalendarDate(language, LEGAL_VERSION, 'full')
				})}
			</p>
			{sections.map(({ heading, body }) => (
				<section key={heading} className='mt-6'>
					<h2 className='text-headline font-bold'>{heading}</h2>
					<p className='mt-1.5 whitespace-pre-line leading-relaxed'>{body}</p>
				</section>
			))}
			<p className='mt-8 border-t pt-5 text-secondary text-foreground-muted'>
				{t('legal.contact', { contactEmail })}
			</p>
		</PublicLayout>
	)
}

export function TermsPage(): ReactElement {
	return <LegalPage name='terms' />
}

export function PrivacyPage(): ReactElement {
	return <LegalPage name='privacy' />
}

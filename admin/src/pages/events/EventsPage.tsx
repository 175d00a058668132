import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PageFrame } from '@admin/components/ui'

export function EventsPage(): ReactElement {
	const { t } = useTranslation('console')
	return <PageFrame title={t('pages.events')} />
}

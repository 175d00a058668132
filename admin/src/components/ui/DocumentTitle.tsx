import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

export function DocumentTitle({ title }: { title: string }): ReactElement {
	const { t } = useTranslation()
	return <title>{`${title} · ${t('appName')}`}</title>
}

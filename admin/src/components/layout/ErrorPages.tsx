import { CircleAlert, Compass } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'

import { Button, EmptyState, getButtonClasses } from '@admin/components/ui'

import { PublicLayout } from './PublicLayout'

export function NotFoundPage(): ReactElement {
	const { t } = useTranslation('console')
	return (
		<PublicLayout title={t('notFound.title')}>
			<EmptyState
				icon={Compass}
				title={t('notFound.title')}
				message={t('notFound.message')}
				action={
					<Link to='/' className={getButtonClasses()}>
						{t('notFound.action')}
					</Link>
				}
			/>
		</PublicLayout>
	)
}

/** Reloading also recovers from a deployment that replaced the page's scripts. */
export function CrashPage(): ReactElement {
	const { t } = useTranslation()
	return (
		<PublicLayout title={t('crash.title')}>
			<EmptyState
				icon={CircleAlert}
				tone='danger'
				title={t('crash.title')}
				message={t('crash.message')}
				action={<Button label={t('retry')} onClick={() => location.reload()} />}
			/>
		</PublicLayout>
	)
}

import { onlineManager } from '@tanstack/react-query'
import { WifiOff } from 'lucide-react'
import { type ReactElement, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { Outlet } from 'react-router'

import type { UserIdentity } from '@core/members/member'

import { Notice } from '@admin/components/ui'

import { Sidebar } from './Sidebar'

export function ConsoleLayout({ moderator }: { moderator: UserIdentity }): ReactElement {
	const { t } = useTranslation(['console', 'errors'])
	const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
	return (
		<div className='flex h-dvh flex-col lg:flex-row'>
			<a
				href='#content'
				className='fixed left-3 top-3 z-50 -translate-y-20 rounded-control bg-primary px-4 py-2.5 font-semibold text-on-primary focus:translate-y-0'
			>
				{t('skipToContent')}
			</a>
			<Sidebar moderator={moderator} />
			<main id='content' className='flex min-h-0 min-w-0 flex-1 flex-col'>
				<div aria-live='polite'>
					{!isOnline && (
						<Notice
							tone='warning'
							icon={WifiOff}
							message={t('errors:offline')}
							className='rounded-none px-6'
						/>
					)}
				</div>
				<div className='relative min-h-0 flex-1 overflow-y-auto'>
					<Outlet />
				</div>
			</main>
		</div>
	)
}

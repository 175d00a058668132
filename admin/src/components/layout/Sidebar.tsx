import { signOut } from 'firebase/auth'
import { LogOut } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { NavLink } from 'react-router'

import { useFormat } from '@core/hooks/useFormat'
import type { UserIdentity } from '@core/members/member'

import { IconButton } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'
import { useOverviewQuery } from '@admin/hooks/useOverviewQuery'

import { AppearanceControls } from './AppearanceControls'
import { Brand } from './Brand'
import { CONSOLE_SECTIONS } from './console-sections'

/** A column in a wide window, and a bar across the top in a narrow one. */
export function Sidebar({ moderator }: { moderator: UserIdentity }): ReactElement {
	const { t } = useTranslation(['console', 'account'])
	const { formatNumber } = useFormat()
	const { auth } = useConsoleServices()
	const overview = useOverviewQuery().data

	return (
		<header className='relative flex shrink-0 flex-wrap items-center gap-4 overflow-auto border-b bg-surface p-3 lg:w-[250px] lg:flex-col lg:flex-nowrap lg:items-stretch lg:border-b-0 lg:border-r'>
			<div className='mr-auto shrink-0 px-2 lg:pt-2'>
				<Brand title={t('name')} />
			</div>
			<nav className='flex w-full gap-0.5 max-lg:order-last max-lg:overflow-x-auto max-lg:p-1 lg:flex-1 lg:flex-col'>
				{CONSOLE_SECTIONS.map(({ name, path, icon: Icon, queueName }) => {
					const itemCount = queueName && overview?.[queueName].itemCount
					return (
						<NavLink
							key={name}
							to={path}
							className='flex h-[41px] shrink-0 items-center gap-2.5 whitespace-nowrap rounded-control px-3 transition hover:bg-surface-elevated aria-[current=page]:bg-primary-text/12 aria-[current=page]:font-semibold aria-[current=page]:text-primary-text'
						>
							<Icon size={18} />
							{t(`pages.${name}`)}
							{!!itemCount && (
								<span className='ml-auto grid h-5 min-w-5 place-items-center rounded-full bg-primary px-1.5 text-caption font-bold text-on-primary'>
									{formatNumber(itemCount)}
								</span>
							)}
						</NavLink>
					)
				})}
			</nav>
			<AppearanceControls />
			<div className='flex shrink-0 items-center gap-2 pl-2 lg:border-t lg:pt-3'>
				<div className='min-w-0 flex-1'>
					<p className='truncate text-secondary font-semibold'>{moderator.name}</p>
					<p className='truncate text-caption text-foreground-muted'>{moderator.email}</p>
				</div>
				<IconButton
					icon={LogOut}
					label={t('account:signOut')}
					onClick={() => signOut(auth)}
				/>
			</div>
		</header>
	)
}

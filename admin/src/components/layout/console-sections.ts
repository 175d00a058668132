import {
	BriefcaseMedical,
	CalendarDays,
	ChartNoAxesColumn,
	ClipboardList,
	Flag,
	Image,
	LayoutDashboard,
	type LucideIcon,
	Newspaper,
	ScrollText,
	ShieldCheck,
	UserX,
	Users
} from 'lucide-react'

import type { QueueName } from '@core/moderation/moderation-overview'

import type { consoleStrings } from '@admin/i18n/console.strings'

export interface ConsoleSection {
	name: keyof typeof consoleStrings.en.pages
	path: string
	icon: LucideIcon
	/** The queue whose size the section shows. */
	queueName?: QueueName
}

export const CONSOLE_SECTIONS: ConsoleSection[] = [
	{ name: 'overview', path: '/', icon: LayoutDashboard },
	{ name: 'credentials', path: '/credentials', icon: ShieldCheck, queueName: 'credentials' },
	{ name: 'reports', path: '/reports', icon: Flag, queueName: 'reports' },
	{
		name: 'recruiters',
		path: '/recruiters',
		icon: BriefcaseMedical,
		queueName: 'recruiterRequests'
	},
	{ name: 'members', path: '/members', icon: Users },
	{ name: 'evaluations', path: '/evaluations', icon: ChartNoAxesColumn },
	{ name: 'events', path: '/events', icon: CalendarDays },
	{ name: 'newsChannels', path: '/news-channels', icon: Newspaper },
	{ name: 'surveys', path: '/surveys', icon: ClipboardList },
	{ name: 'ads', path: '/ads', icon: Image },
	{
		name: 'deletionRequests',
		path: '/deletion-requests',
		icon: UserX,
		queueName: 'deletionRequests'
	},
	{ name: 'auditLog', path: '/audit-log', icon: ScrollText }
]

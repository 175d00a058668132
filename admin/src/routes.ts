import type { RouteObject } from 'react-router'

import { CrashPage, NotFoundPage } from './components/layout/ErrorPages'
import { LoadingPage } from './components/layout/LoadingPage'
import type * as moderatorPages from './pages/moderator-pages'
import { DeleteAccountPage } from './pages/public/DeleteAccountPage'
import { PrivacyPage, TermsPage } from './pages/public/LegalPage'
import { ModeratorGate } from './pages/sign-in/ModeratorGate'

/** These pages are one chunk: the public pages do not load it, and navigation needs no network. */
function createModeratorRoute(path: string, pageName: keyof typeof moderatorPages): RouteObject {
	return {
		path,
		lazy: { Component: async () => (await import('./pages/moderator-pages'))[pageName] }
	}
}

export const ROUTES: RouteObject[] = [
	{
		ErrorBoundary: CrashPage,
		HydrateFallback: LoadingPage,
		children: [
			{
				Component: ModeratorGate,
				children: [
					createModeratorRoute('/', 'OverviewPage'),
					createModeratorRoute('/credentials', 'CredentialsPage'),
					createModeratorRoute('/reports', 'ReportsPage'),
					createModeratorRoute('/recruiters', 'RecruitersPage'),
					createModeratorRoute('/members', 'MembersPage'),
					createModeratorRoute('/evaluations/*', 'EvaluationsPage'),
					createModeratorRoute('/events', 'EventsPage'),
					createModeratorRoute('/news-channels', 'NewsChannelsPage'),
					createModeratorRoute('/surveys/*', 'SurveysPage'),
					createModeratorRoute('/ads', 'AdsPage'),
					createModeratorRoute('/deletion-requests', 'DeletionRequestsPage'),
					createModeratorRoute('/audit-log', 'AuditLogPage')
				]
			},
			{ path: '/terms', Component: TermsPage },
			{ path: '/privacy', Component: PrivacyPage },
			{ path: '/delete-account', Component: DeleteAccountPage },
			{ path: '*', Component: NotFoundPage }
		]
	}
]

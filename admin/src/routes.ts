import type { RouteObject } from 'react-router'

import { CrashPage, NotFoundPage } from './components/layout/ErrorPages'
import { LoadingPage } from './components/layout/LoadingPage'
import { DeleteAccountPage } from './pages/public/DeleteAccountPage'
import { PrivacyPage, TermsPage } from './pages/public/LegalPage'
import { ModeratorGate } from './pages/sign-in/ModeratorGate'

/** Each page loads on demand, so the public pages carry none of the moderators' code. */
const MODERATOR_PAGES = {
	'/': async () => (await import('./pages/overview/OverviewPage')).OverviewPage,
	'/credentials': async () =>
		(await import('./pages/credentials/CredentialsPage')).CredentialsPage,
	'/reports': async () => (await import('./pages/reports/ReportsPage')).ReportsPage,
	'/recruiters': async () => (await import('./pages/recruiters/RecruitersPage')).RecruitersPage,
	'/members': async () => (await import('./pages/members/MembersPage')).MembersPage,
	'/deletion-requests': async () =>
		(await import('./pages/deletion-requests/DeletionRequestsPage')).DeletionRequestsPage,
	'/audit-log': async () => (await import('./pages/audit-log/AuditLogPage')).AuditLogPage,
	'/evaluations/*': async () =>
		(await import('./pages/evaluations/EvaluationsPage')).EvaluationsPage,
	'/events': async () => (await import('./pages/events/EventsPage')).EventsPage,
	'/news-channels': async () =>
		(await import('./pages/news-channels/NewsChannelsPage')).NewsChannelsPage,
	'/surveys/*': async () => (await import('./pages/surveys/SurveysPage')).SurveysPage,
	'/ads': async () => (await import('./pages/ads/AdsPage')).AdsPage
}

export const ROUTES: RouteObject[] = [
	{
		ErrorBoundary: CrashPage,
		HydrateFallback: LoadingPage,
		children: [
			{
				Component: ModeratorGate,
				children: Object.entries(MODERATOR_PAGES).map(([path, loadPage]) => ({
					path,
					lazy: { Component: loadPage }
				}))
			},
			{ path: '/terms', Component: TermsPage },
			{ path: '/privacy', Component: PrivacyPage },
			{ path: '/delete-account', Component: DeleteAccountPage },
			{ path: '*', Component: NotFoundPage }
		]
	}
]

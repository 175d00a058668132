import type { RouteObject } from 'react-router'

import { CrashPage, NotFoundPage } from './components/layout/ErrorPages'
import { LoadingPage } from './components/layout/LoadingPage'
import { ModeratorGate } from './pages/sign-in/ModeratorGate'

/** Each page loads on demand, so the public pages carry none of the moderators' code. */
const MODERATOR_PAGES = {
	'/': async () => (await import('./pages/overview/OverviewPage')).OverviewPage,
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
			{ path: '*', Component: NotFoundPage }
		]
	}
]

import { screen } from '@testing-library/react-native'

import { renderScreen } from '@tests/support/render-screen'

import { SurveysScreen } from './SurveysScreen'

it('shows "No surveys for you right now" when none is offered', async () => {
	await renderScreen(SurveysScreen, {
		api: { listOpenSurveys: () => ({ items: [], nextCursor: null }) }
	})

	expect(await screen.findByText('No surveys for you right now')).toBeOnTheScreen()
})

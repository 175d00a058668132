import { fireEvent } from '@testing-library/react-native'

import { createModerator, createVerifiedDoctor } from '@tests/support/accounts'
import { importRows } from '@tests/support/evaluations'
import { renderApp } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'

// The list opens on the latest year and the member's own specialty.
const YEAR = 2099
const SPECIALTY = 'nuclearMedicine'

let app

beforeEach(async () => {
	const context = createSharedServerContext()
	const rows = [
		{ hospitalName: 'Areum Hospital', year: YEAR, score: 4 },
		{ hospitalName: 'Areum Hospital', year: YEAR - 1, score: 3.7 },
		{ hospitalName: 'Bada Hospital', year: YEAR, score: 3 },
		{ hospitalName: 'Bada Hospital', year: YEAR - 1, score: 1, respondentCount: 4 },
		{ hospitalName: 'Bada Hospital', year: YEAR - 2, score: 2 },
		{ hospitalName: 'Chorok Hospital', year: YEAR, score: 0.5, respondentCount: 4 }
	]
	await importRows(
		await createModerator(context),
		rows.map(row => ({ ...row, specialty: SPECIALTY }))
	)
	app = await renderApp(await createVerifiedDoctor(context, { specialty: SPECIALTY }))
	await app.pressControl('tab', 'More')
	await app.pressButton('Evaluations')
})

describe('hospital evaluations', () => {
	it('shows the scores against the average of published rows, and the change from last year', async () => {
		fireEvent.press(await app.findByText('Areum Hospital'))

		expect(await app.findAllByText('Specialty average 3.5')).toHaveLength(4)
		expect(app.getByText('+0.3 vs 2098')).toBeOnTheScreen()
	})

	it('shows no change when last year is unpublished', async () => {
		fireEvent.press(await app.findByText('Bada Hospital'))

		await app.findByText('12 residents responded')
		expect(app.queryByText(/ vs |2098/)).toBeNull()
	})

	it('compares two hospitals', async () => {
		fireEvent.press(await app.findByText('Areum Hospital'))
		await app.pressButton('Compare with another hospital')

		fireEvent.press(await app.findByText('Bada Hospital'))

		expect(
			await app.findByLabelText('Areum Hospital, Safety, 4.0, Higher by 1.0')
		).toBeOnTheScreen()
		expect(app.getByLabelText('Bada Hospital, Safety, 3.0')).toBeOnTheScreen()
	})
})

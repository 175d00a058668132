import { fireEvent, screen } from '@testing-library/react-native'

import { buildEvaluation } from '@core/evaluations/evaluation'

import { fetchEvaluationHistory } from '@/services/evaluations/evaluation.service'

import { buildEvaluationRow } from '@tests/support/evaluations'
import { renderComponent } from '@tests/support/render-screen'

import { EvaluationLink } from './EvaluationLink'

jest.mock('@/services/evaluations/evaluation.service', () => ({
	fetchEvaluationHistory: jest.fn()
}))

beforeEach(() => {
	jest.mocked(fetchEvaluationHistory).mockImplementation(async (_session, { specialty }) =>
		specialty === 'surgery'
			? [2026, 2025].map(year => buildEvaluation(buildEvaluationRow({ year })))
			: []
	)
})

describe('EvaluationLink', () => {
	it('opens the latest evaluation of the department', async () => {
		const { navigationActions } = await renderComponent(
			<EvaluationLink hospitalName='Daon' specialty='surgery' />
		)

		fireEvent.press(await screen.findByText('Residents rate it 4.0'))

		expect(navigationActions).toMatchObject([
			{
				name: 'HospitalEvaluation',
				params: { hospitalName: 'Daon', specialty: 'surgery', year: 2026 }
			}
		])
	})

	it('appears only for a department that has an evaluation', async () => {
		await renderComponent(
			<>
				<EvaluationLink hospitalName='Daon' specialty='internship' />
				<EvaluationLink hospitalName='Daon' specialty='urology' />
				<EvaluationLink hospitalName='Daon' specialty='surgery' />
			</>
		)

		expect(await screen.findAllByText(/^Residents rate it/)).toHaveLength(1)
	})
})

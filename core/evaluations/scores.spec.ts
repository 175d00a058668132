import { createScores, formatScore, getScore, getScoreDifference } from './scores'

describe('scores', () => {
	it('rounds a mean that ends in 5 up', () => {
		const scores = { hours: 4.3, education: 4.4, welfare: 4.3, safety: 4.4 }

		expect(formatScore(getScore(scores, 'overall'))).toBe('4.4')
	})

	it('gives the difference between the scores as they are shown', () => {
		expect(
			getScoreDifference(
				createScores(() => 3.86),
				createScores(() => 3.84),
				'overall'
			)
		).toBe(0.1)
	})
})

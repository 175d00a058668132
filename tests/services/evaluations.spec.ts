import { SCORE_METRICS, getScore } from '@core/evaluations/scores'

import { fetchEvaluationHistory, fetchEvaluations } from '@/services/evaluations/evaluation.service'

import { createModerator, createVerifiedStudent } from '@tests/support/accounts'
import { importRows } from '@tests/support/evaluations'
import { createSharedServerContext } from '@tests/support/server-context'
import { openTestSession } from '@tests/support/test-session'

// No other test uses this year, and a second run updates the same rows.
const YEAR = 2003
const HOSPITAL_COUNT = 25
const FILTER = { year: YEAR, specialty: null, searchText: '', sortMetric: 'overall' }

let session

beforeAll(async () => {
	const context = createSharedServerContext()
	const rows = Array.from({ length: HOSPITAL_COUNT }, (_, index) => ({
		year: YEAR,
		hospitalName: `제${index}한빛병원`,
		scores: {
			hours: index / 5,
			education: 5 - index / 5,
			welfare: index % 5,
			safety: index % 3
		}
	}))
	await importRows(await createModerator(context), [
		...rows,
		{ year: YEAR, hospitalName: '다온병원', specialty: 'urology' },
		{ year: YEAR, hospitalName: '다온병원', respondentCount: 4 },
		{ year: YEAR - 1, hospitalName: '다온병원', specialty: 'urology', respondentCount: 4 },
		{ year: YEAR - 2, hospitalName: '다온병원', specialty: 'urology' }
	])
	session = (await openTestSession(await createVerifiedStudent(context))).session
})

describe('fetchEvaluations', () => {
	describe.each([
		{},
		{ specialty: 'surgery' },
		{ searchText: '한빛' },
		{ specialty: 'surgery', searchText: '한빛' }
	])('with the filter %j', filter => {
		it.each(SCORE_METRICS)('sorts by %s, highest first', async sortMetric => {
			const { items } = await fetchEvaluations(
				session,
				{ ...FILTER, ...filter, sortMetric },
				null
			)

			const scores = items.map(row => getScore(row.scores, sortMetric))
			expect(scores.length).toBeGreaterThan(1)
			expect(scores).toEqual([...scores].sort((first, second) => second - first))
		})
	})

	it('pages through tied scores without losing a row', async () => {
		const filter = { ...FILTER, specialty: 'surgery', sortMetric: 'safety' }
		const firstPage = await fetchEvaluations(session, filter, null)

		const secondPage = await fetchEvaluations(session, filter, firstPage.nextCursor)

		expect(new Set([...firstPage.items, ...secondPage.items].map(row => row.id)).size).toBe(
			HOSPITAL_COUNT
		)
	})

	it.each(['다', '다온 병원', '온병'])(
		'finds only the published row for %j',
		async searchText => {
			const { items } = await fetchEvaluations(session, { ...FILTER, searchText }, null)

			expect(items).toMatchObject([{ hospitalName: '다온병원', specialty: 'urology' }])
		}
	)
})

describe('fetchEvaluationHistory', () => {
	it('omits an unpublished year', async () => {
		const history = await fetchEvaluationHistory(session, {
			hospitalName: '다온 병원',
			specialty: 'urology'
		})

		expect(history.map(row => row.year)).toEqual([YEAR, YEAR - 2])
	})
})

import { getSpecialtyAverage } from '@core/evaluations/evaluation-year'

import { createModerator } from '@tests/support/accounts'
import { buildEvaluationRow, importRows } from '@tests/support/evaluations'
import { createServerContext } from '@tests/support/server-context'
import { readAuditEntries } from '@tests/support/stored-documents'

let context
let moderator

beforeEach(async () => {
	context = createServerContext()
	moderator = await createModerator(context)
})

async function listRows(filter = {}) {
	const page = await moderator.callApi('listEvaluations', {
		year: 2026,
		specialty: null,
		searchText: '',
		...filter
	})
	return page.items
}

async function readYear() {
	return (await context.firestore.doc('evaluationYears/2026').get()).data()
}

async function readAverageScore() {
	return getSpecialtyAverage(await readYear(), 'surgery').hours
}

function saveRow(evaluationId, overrides) {
	return moderator.callApi('saveEvaluation', {
		evaluationId,
		details: buildEvaluationRow(overrides)
	})
}

describe('importEvaluations', () => {
	it('updates a row whose hospital name differs only in case and spacing', async () => {
		await importRows(moderator, [{ hospitalName: 'Daon Hospital', score: 2 }])

		const result = await importRows(moderator, [{ hospitalName: 'DAONHOSPITAL', score: 3 }])

		expect(result).toEqual({ createdCount: 0 })
		expect(await listRows()).toMatchObject([{ overallScore: 3 }])
	})

	it('publishes a row from five respondents, and not from four', async () => {
		await importRows(moderator, [
			{ hospitalName: 'A', respondentCount: 4 },
			{ hospitalName: 'B', respondentCount: 5 }
		])

		expect(await listRows()).toMatchObject([{ isPublished: false }, { isPublished: true }])
	})

	it.each([
		['an invalid score', { hospitalName: 'Daon', score: 5.1 }],
		['the same row twice', {}]
	])('writes nothing from a batch with %s', async (_fault, secondRow) => {
		await expect(importRows(moderator, [{}, secondRow])).rejects.toMatchObject({
			code: 'invalid-input'
		})

		expect(await listRows()).toEqual([])
	})

	it('adds one audit entry for all the batches of a file', async () => {
		await importRows(moderator, [{ hospitalName: 'A' }], 'file')
		await importRows(moderator, [{ hospitalName: 'B' }], 'file')

		const entries = await readAuditEntries(context)
		expect(entries.map(entry => entry.action)).toEqual(['importEvaluations'])
	})
})

describe('the specialty average', () => {
	beforeEach(() =>
		importRows(moderator, [
			{ hospitalName: 'A', score: 2.1 },
			{ hospitalName: 'B', score: 4.3 },
			{ hospitalName: 'B', score: 1, specialty: 'urology' },
			{ hospitalName: 'B', score: 1, year: 2025 }
		])
	)

	it('covers one specialty in one year', async () => {
		expect(await readAverageScore()).toBe(3.2)
	})

	it('shows no trace of an unpublished row', async () => {
		const year = await readYear()

		await importRows(moderator, [
			{ hospitalName: 'C', score: 0.5, respondentCount: 4 },
			{ hospitalName: 'C', specialty: 'pathology', respondentCount: 1 }
		])

		expect(await readYear()).toEqual(year)
	})

	it('counts a row that is imported twice once', async () => {
		await importRows(moderator, [{ hospitalName: 'A', score: 3.7 }])

		expect(await readAverageScore()).toBe(4)
	})

	it('drops a row that becomes unpublished', async () => {
		await importRows(moderator, [{ hospitalName: 'A', score: 2.1, respondentCount: 3 }])

		expect(await readAverageScore()).toBe(4.3)
	})

	it('drops a deleted row', async () => {
		const [row] = await listRows()

		await moderator.callApi('deleteEvaluation', { evaluationId: row.id })

		expect(await readAverageScore()).toBe(4.3)
	})
})

describe('saveEvaluation', () => {
	it('moves a renamed row, also when the call is retried', async () => {
		await saveRow(null, { hospitalName: 'Doan' })
		const [row] = await listRows()

		await saveRow(row.id, { hospitalName: 'Daon' })
		await saveRow(row.id, { hospitalName: 'Daon' })

		expect(await listRows()).toMatchObject([{ hospitalName: 'Daon' }])
	})

	it('does not overwrite another row', async () => {
		await saveRow(null, { score: 2 })

		await expect(saveRow(null, { score: 3 })).rejects.toMatchObject({
			code: 'evaluation-exists'
		})

		expect(await listRows()).toMatchObject([{ overallScore: 2 }])
	})
})

describe('the lists for moderators', () => {
	it('includes a year whose rows are all unpublished', async () => {
		await importRows(moderator, [
			{},
			{ hospitalName: 'Daon' },
			{ year: 2023, respondentCount: 2 }
		])

		expect(await moderator.callApi('listEvaluationYears', {})).toEqual([2026, 2023])
	})

	it('lists the years when no row is published', async () => {
		await importRows(moderator, [
			{ year: 2023, respondentCount: 2 },
			{ year: 2025, respondentCount: 2 }
		])

		expect(await moderator.callApi('listEvaluationYears', {})).toEqual([2025, 2023])
	})

	it('lists more years than a not-in filter holds, newest first', async () => {
		const years = Array.from({ length: 13 }, (_, index) => 2026 - index)
		await importRows(moderator, [
			{ year: 2026, respondentCount: 2 },
			...years.slice(1).map(year => ({ year }))
		])

		expect(await moderator.callApi('listEvaluationYears', {})).toEqual(years)
	})

	it.each([
		[{ searchText: '한빛 대학' }, 2],
		[{ specialty: 'surgery' }, 2],
		[{ searchText: '한빛 대학', specialty: 'surgery' }, 1]
	])('filters by %j', async (filter, expectedCount) => {
		await importRows(moderator, [
			{ hospitalName: '강남한빛대학교병원' },
			{ hospitalName: '강남한빛대학교병원', specialty: 'urology' },
			{ hospitalName: '한빛의료원' }
		])

		expect(await listRows(filter)).toHaveLength(expectedCount)
	})
})

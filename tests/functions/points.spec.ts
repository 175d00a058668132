import fc from 'fast-check'

import { applyPointChange } from '@functions/points/apply-point-change'

import { createVerifiedDoctor } from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'
import { listPointEntries } from '@tests/support/surveys'

function changePoints({ context, id: userId }, { entryId, delta }) {
	return context.firestore.runTransaction(transaction =>
		applyPointChange(context, transaction, {
			userId,
			entryId,
			delta,
			kind: 'adjustment',
			reason: 'Correction'
		})
	)
}

function ignoreInsufficientPoints(error) {
	if (error.code !== 'insufficient-points') throw error
}

describe('applyPointChange', () => {
	it('refuses a balance below 0', async () => {
		const doctor = await createVerifiedDoctor(createServerContext())
		await changePoints(doctor, { entryId: 'credit', delta: 100 })

		await expect(changePoints(doctor, { entryId: 'debit', delta: -101 })).rejects.toMatchObject(
			{
				code: 'insufficient-points',
				parameters: { pointBalance: 100 }
			}
		)
	})

	it('allows a balance of exactly 0', async () => {
		const doctor = await createVerifiedDoctor(createServerContext())
		await changePoints(doctor, { entryId: 'credit', delta: 100 })

		const { entry } = await changePoints(doctor, { entryId: 'debit', delta: -100 })

		expect(entry.balanceAfter).toBe(0)
	})

	it("survey quota: the balance equals the ledger's sum after any credits, debits and retries", async () => {
		const context = createServerContext()
		const change = fc.record({
			entryId: fc.constantFrom(...'abcdef'),
			delta: fc.integer({ min: -200, max: 300 })
		})

		await fc.assert(
			fc.asyncProperty(fc.array(change, { minLength: 4, maxLength: 10 }), async changes => {
				const doctor = await createVerifiedDoctor(context)
				for (const nextChange of changes) {
					await changePoints(doctor, nextChange).catch(ignoreInsufficientPoints)
				}

				const { pointBalance } = await doctor.readUser()
				const entries = await listPointEntries(doctor)
				expect(pointBalance).toBe(entries.reduce((sum, entry) => sum + entry.delta, 0))
				expect(pointBalance).toBeGreaterThanOrEqual(0)
			}),
			{ seed: 1106, numRuns: 15 }
		)
	})
})

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore'
import { createHash } from 'node:crypto'

import {
	type HospitalEvaluation,
	buildEvaluation,
	getEvaluationKey
} from '@core/evaluations/evaluation'
import { type EvaluationYear, applyRowToTotals } from '@core/evaluations/evaluation-year'
import type { EvaluationDetails } from '@core/evaluations/evaluation.schema'

const ID_LENGTH = 24

type StoredEvaluation = Omit<HospitalEvaluation, 'id'>

export interface EvaluationChange {
	reference: DocumentReference
	/** Null deletes the row. */
	details: EvaluationDetails | null
}

/** The id derives from the year, specialty and hospital, so a second import updates the same row. */
export function getEvaluationReference(
	firestore: Firestore,
	details: EvaluationDetails
): DocumentReference {
	const hash = createHash('sha256').update(getEvaluationKey(details)).digest('hex')
	return firestore.doc(`hospitalEvaluations/${hash.slice(0, ID_LENGTH)}`)
}

async function updateYearTotals(
	firestore: Firestore,
	transaction: Transaction,
	{ removedRows, addedRows }: Record<'removedRows' | 'addedRows', EvaluationDetails[]>
): Promise<void> {
	const years = new Set([...removedRows, ...addedRows].map(row => row.year))
	const snapshots = await Promise.all(
		[...years].map(year => transaction.get(firestore.doc(`evaluationYears/${year}`)))
	)

	for (const snapshot of snapshots) {
		const year = Number(snapshot.id)
		let specialtyTotals = (snapshot.data() as EvaluationYear | undefined)?.specialtyTotals ?? {}
		for (const row of removedRows) {
			if (row.year === year) specialtyTotals = applyRowToTotals(specialtyTotals, row, -1)
		}
		for (const row of addedRows) {
			if (row.year === year) specialtyTotals = applyRowToTotals(specialtyTotals, row, 1)
		}

		if (Object.keys(specialtyTotals).length === 0) transaction.delete(snapshot.ref)
		else transaction.set(snapshot.ref, { year, specialtyTotals } satisfies EvaluationYear)
	}
}

/** Writes the rows together with their years' totals. Returns what each row held before, in the order of `changes`. */
export async function writeEvaluations(
	firestore: Firestore,
	transaction: Transaction,
	changes: EvaluationChange[]
): Promise<(StoredEvaluation | undefined)[]> {
	const snapshots = await transaction.getAll(...changes.map(change => change.reference))
	const previousRows = snapshots.map(snapshot => snapshot.data() as StoredEvaluation | undefined)

	await updateYearTotals(firestore, transaction, {
		removedRows: previousRows.filter(row => row !== undefined),
		addedRows: changes.flatMap(change => change.details ?? [])
	})
	for (const { reference, details } of changes) {
		if (details) transaction.set(reference, buildEvaluation(details))
		else transaction.delete(reference)
	}
	return previousRows
}

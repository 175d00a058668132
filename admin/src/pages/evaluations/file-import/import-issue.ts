import type { consoleEvaluationsStrings } from '../evaluations.strings'
import type { ColumnName } from './columns'

export interface RowLocation {
	/** Absent in a CSV file and in a workbook with one sheet. */
	sheetName?: string
	/** As a spreadsheet shows it, from 1. */
	rowNumber: number
}

/** A fault of a cell, of a row or, without `rowNumber`, of the whole file. */
export interface ImportIssue extends Partial<RowLocation> {
	code: keyof typeof consoleEvaluationsStrings.en.issues
	columns?: ColumnName[]
	/** The text of the cell. */
	value?: string
	limit?: number
	otherRow?: RowLocation
}

/** An issue after which the file cannot be read further. */
export class UnreadableFileError extends Error {
	readonly issue: ImportIssue

	constructor(issue: ImportIssue, options?: ErrorOptions) {
		super(`The file cannot be read: code=${issue.code}`, options)
		this.issue = issue
	}
}

import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'

import { EVALUATION_LIMITS, type EvaluationDetails } from '@core/evaluations/evaluation.schema'
import { createId } from '@core/id'

import { useConsoleServices } from '@admin/hooks/useConsoleServices'

export interface UploadProgress {
	importId: string
	savedCount: number
	createdCount: number
}

interface RowUpload extends UploadProgress {
	isPending: boolean
	error: Error | null
	/** After a failure, continues from the first row that was not saved. */
	uploadRows(rows: EvaluationDetails[], onSuccess: (progress: UploadProgress) => void): void
	resetUpload(): void
}

function createProgress(): UploadProgress {
	return { importId: createId(), savedCount: 0, createdCount: 0 }
}

export function useRowUpload(): RowUpload {
	const { callApi } = useConsoleServices()
	const queryClient = useQueryClient()
	const [progress, setProgress] = useState(createProgress)
	const { importId } = progress

	const { isPending, error, mutate, reset } = useMutation({
		// Batches run in sequence, since each one updates the same yearly totals.
		async mutationFn(allRows: EvaluationDetails[]): Promise<UploadProgress> {
			let { savedCount, createdCount } = progress
			while (savedCount < allRows.length) {
				const rows = allRows.slice(
					savedCount,
					savedCount + EVALUATION_LIMITS.importBatchRowCount
				)
				const result = await callApi('importEvaluations', { importId, rows })
				savedCount += rows.length
				createdCount += result.createdCount
				setProgress({ importId, savedCount, createdCount })
			}
			return { importId, savedCount, createdCount }
		},
		onSettled: () => void queryClient.invalidateQueries()
	})

	return {
		...progress,
		isPending,
		error,
		uploadRows: (rows, onSuccess) => mutate(rows, { onSuccess }),
		resetUpload(): void {
			reset()
			setProgress(createProgress())
		}
	}
}

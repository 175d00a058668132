import { ApiError } from '@core/api/api-error'

import { hasFieldValues } from './has-field-values'

/** After a lost response the user may edit the form and retry, which must not count as saved. */
export function assertSameRequest<Stored extends { id: string }>(
	stored: Stored,
	requestedFields: Partial<NoInfer<Stored>>
): void {
	if (!hasFieldValues(stored, requestedFields))
		throw new ApiError('already-saved', `id=${stored.id} is stored with other values`)
}

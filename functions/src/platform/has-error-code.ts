/** Google's client libraries share no error class, but each error has a `code`. */
export function hasErrorCode(error: unknown, codes: unknown[]): boolean {
	return (
		typeof error === 'object' && error !== null && 'code' in error && codes.includes(error.code)
	)
}

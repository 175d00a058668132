import { CALLABLE_CONTRACTS } from '@core/api/operations'
import { FUNCTIONS_REGION } from '@core/api/region'

import { getLoopbackUrl } from '../ports'
import { DEV_PROJECT_ID } from '../project-id'

const CALLABLE_NAMES = ['requestCode', 'verifyCode', ...Object.keys(CALLABLE_CONTRACTS)]

/**
 * Starts a worker for each callable with a request that it refuses. When tests start several at
 * once on a busy machine, the cold starts can exceed the app's request timeout.
 */
export async function warmUpFunctions(): Promise<void> {
	const baseUrl = `${getLoopbackUrl('functions')}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`
	for (const name of CALLABLE_NAMES) {
		await fetch(`${baseUrl}/${name}`, {
			method: 'POST',
			headers: { 'content-type': 'application/json' },
			body: JSON.stringify({ data: {} })
		})
	}
}

import { createFunctions } from '@functions/create-functions'
import { createCallable } from '@functions/platform/callable'
import type { ServerContext } from '@functions/platform/context'

import { createDevServerContext } from '../server-context'

let context: ServerContext | undefined

module.exports = {
	...createFunctions(() => (context ??= createDevServerContext())),
	/** The floor against which the benchmarks compare each API read. */
	handleEmptyRequest: createCallable(async () => null)
}

import { setGlobalOptions } from 'firebase-functions/options'

import { createFunctions } from './create-functions'
import type { ServerContext } from './platform/context'
import { SECRET_NAMES, createProductionContext } from './production-context'

setGlobalOptions({ secrets: SECRET_NAMES, memory: '512MiB' })

let context: ServerContext | undefined

function getContext(): ServerContext {
	context ??= createProductionContext(process.env)
	return context
}

// Cloud Run sets `K_SERVICE`, so invalid configuration stops a new instance and fails its deployment.
// The Firebase CLI also loads this module, without secrets, to list the functions.
if (process.env.K_SERVICE) getContext()

module.exports = createFunctions(getContext)

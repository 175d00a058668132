import { setGlobalOptions } from 'firebase-functions/options'

import { createFunctions } from './create-functions'
import type { ServerContext } from './platform/context'
import { SECRET_NAMES, createProductionContext } from './production-context'

setGlobalOptions({ secrets: SECRET_NAMES, memory: '512MiB' })

let context: ServerContext | undefined

// The Firebase CLI loads this module without secrets, so the context is built on first use.
module.exports = createFunctions(() => (context ??= createProductionContext(process.env)))

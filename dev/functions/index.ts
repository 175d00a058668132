import { createFunctions } from '@functions/create-functions'
import type { ServerContext } from '@functions/platform/context'

import { createDevServerContext } from '../server-context'

let context: ServerContext | undefined

module.exports = createFunctions(() => (context ??= createDevServerContext()))

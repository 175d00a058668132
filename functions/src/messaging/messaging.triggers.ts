import type { ServerContext } from '../platform/context'

export function createMessagingTriggers(_getContext: () => ServerContext): Record<string, unknown> {
	return {}
}

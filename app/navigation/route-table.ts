import type { ComponentType } from 'react'

import type { AccountStage } from '@/services/account/account-stage'

/** An account's stage, or a right that it holds in addition. */
export type Audience = AccountStage | 'signedOut' | 'moderator' | 'recruiter'

/** The props of a screen that takes route parameters. */
export interface ScreenProps<Params> {
	route: { params: Params }
}

/** A route is registered only for its audiences, so nobody else can navigate to it. */
export type RouteTable<ParamsByRoute> = {
	[Name in keyof ParamsByRoute]: {
		component: ComponentType<ScreenProps<ParamsByRoute[Name]>>
		audiences: Audience[]
	}
}

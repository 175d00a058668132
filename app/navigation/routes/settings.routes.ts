import type { RouteTable } from '../route-table'

export type SettingsRouteParams = {
	DeleteAccount: undefined
	DeletionPending: undefined
}

export const settingsRoutes = {} as RouteTable<SettingsRouteParams>

import { createContext } from 'react'

import type { AppServices } from '@/services/app-services'

import { useRequiredContext } from './useRequiredContext'

export const AppServicesContext = createContext<AppServices | null>(null)

export function useAppServices(): AppServices {
	return useRequiredContext(AppServicesContext, 'App')
}

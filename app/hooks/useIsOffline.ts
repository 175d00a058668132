import { useStore } from 'zustand'

import { isOffline } from '@/services/connection/connection.service'

import { useAppServices } from './useAppServices'

export function useIsOffline(): boolean {
	return useStore(useAppServices().connection, isOffline)
}

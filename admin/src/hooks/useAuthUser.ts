import { type User, onAuthStateChanged } from 'firebase/auth'
import { useEffect, useState } from 'react'

import { useConsoleServices } from './useConsoleServices'

/** Null when signed out, and undefined while the tab's stored sign-in is being restored. */
export function useAuthUser(): User | null | undefined {
	const { auth } = useConsoleServices()
	const [user, setUser] = useState<User | null>()
	useEffect(() => onAuthStateChanged(auth, setUser), [auth])
	return user
}

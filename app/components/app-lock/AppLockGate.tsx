import type { PropsWithChildren, ReactElement } from 'react'

export function AppLockGate({ children }: PropsWithChildren): ReactElement {
	return <>{children}</>
}

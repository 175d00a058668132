import { fireEvent, screen, type within } from '@testing-library/react-native'

type Scope = ReturnType<typeof within>

/** Waits until the control exists and is neither busy nor disabled. */
export async function pressControl(role: string, name: string | RegExp, scope: Scope = screen) {
	fireEvent.press(await scope.findByRole(role, { name, busy: false, disabled: false }))
}

export function pressButton(name: string | RegExp, scope: Scope = screen) {
	return pressControl('button', name, scope)
}

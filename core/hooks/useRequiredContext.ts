import { type Context, useContext } from 'react'

export function useRequiredContext<Value>(
	context: Context<Value>,
	providerName: string
): NonNullable<Value> {
	const value = useContext(context)
	if (!value) throw new Error(`The component must be rendered inside ${providerName}`)
	return value
}

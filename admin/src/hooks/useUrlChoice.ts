import { useSearchParams } from 'react-router'

/** A choice kept in the query string, so that it survives a reload. The first of `values` is the default. */
export function useUrlChoice<const Value extends string>(
	parameterName: string,
	values: readonly [Value, ...Value[]]
): [Value, (value: Value) => void] {
	const [searchParams, setSearchParams] = useSearchParams()
	return [
		values.find(value => value === searchParams.get(parameterName)) ?? values[0],
		value =>
			setSearchParams(
				{ ...Object.fromEntries(searchParams), [parameterName]: value },
				{ replace: true }
			)
	]
}

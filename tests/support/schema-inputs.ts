import fc from 'fast-check'
import { z } from 'zod'

type JsonSchema = z.core.JSONSchema.JSONSchema

// Larger than a Firestore document, and than the largest import.
export const OVERSIZED_TEXT = 'a'.repeat(1_100_000)
const OVERSIZED_ITEM_COUNT = 20_001

const unexpectedValue = fc.oneof(
	fc.jsonValue({ maxDepth: 2 }),
	fc.string({ unit: 'binary' }),
	fc.constantFrom(
		'',
		' ',
		'../users/other',
		'__name__',
		'\uD83D',
		'2027-02-30',
		-1,
		0.5,
		1e308,
		{ length: 0, toString: 0 },
		'가'.repeat(20_000),
		Array(1000).fill('id')
	)
)

export function describeInput(schema: z.ZodType): JsonSchema {
	return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
}

function createShapedValue(schema: JsonSchema): fc.Arbitrary<unknown> {
	const variants = schema.anyOf ?? schema.oneOf
	if (variants) return fc.oneof(...variants.map(createShapedValue))
	if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]))
	if (schema.items) return fc.array(createCorruptedInput(schema.items), { maxLength: 3 })
	if (schema.propertyNames) {
		const value = createCorruptedInput(schema.additionalProperties)
		return fc.dictionary(createShapedValue(schema.propertyNames), value, { maxKeys: 3 })
	}
	if (schema.properties) {
		const fields = Object.entries(schema.properties).map(([name, field]) => [
			name,
			createCorruptedInput(field)
		])
		return fc.record(Object.fromEntries(fields))
	}
	const valuesByType = {
		string: fc.oneof(fc.uuid({ version: 4 }), fc.string()),
		integer: fc.integer(),
		number: fc.integer(),
		boolean: fc.boolean()
	}
	return valuesByType[[schema.type].flat()[0]] ?? fc.constant(null)
}

/** Generates values of the schema's shape in which some parts are replaced by unexpected values. */
export function createCorruptedInput(schema: JsonSchema) {
	return fc.oneof(
		{ arbitrary: createShapedValue(schema), weight: 3 },
		{ arbitrary: unexpectedValue, weight: 1 }
	)
}

/** Yields, for each string, list and map in the schema, an input that is oversized at that path. */
export function* generateOversizedInputs(
	schema: JsonSchema
): Generator<{ path: (string | number)[]; input: unknown }> {
	for (const variant of schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [])
		yield* generateOversizedInputs(variant)
	if ([schema.type].flat().includes('string')) yield { path: [], input: OVERSIZED_TEXT }

	if (schema.items) {
		if (schema.maxItems === undefined)
			yield { path: [], input: Array(OVERSIZED_ITEM_COUNT).fill(schema.items.enum?.[0]) }
		for (const { path, input } of generateOversizedInputs(schema.items))
			yield { path: [0, ...path], input: [input] }
	}

	if (schema.propertyNames) {
		const entries = Array.from({ length: OVERSIZED_ITEM_COUNT }, (_, index) => [index, null])
		yield { path: [], input: Object.fromEntries(entries) }
		yield { path: [OVERSIZED_TEXT], input: { [OVERSIZED_TEXT]: null } }
		for (const { path, input } of generateOversizedInputs(schema.additionalProperties))
			yield { path: ['key', ...path], input: { key: input } }
	}

	const fields = Object.entries(schema.properties ?? {})
	// A union selects its variant by these.
	const discriminators = Object.fromEntries(
		fields.map(([name, field]) => [name, field.const ?? field.enum?.[0]])
	)
	for (const [name, field] of fields) {
		for (const { path, input } of generateOversizedInputs(field)) {
			yield { path: [name, ...path], input: { ...discriminators, [name]: input } }
		}
	}
}

import { isDeepStrictEqual } from 'node:util'

const DOCUMENT_ID_FIELD = '__name__'

/** Has either `order` or `arrayConfig`. */
interface IndexMode {
	order?: string
	arrayConfig?: string
}

interface IndexField extends IndexMode {
	fieldPath: string
}

export interface Index {
	collectionGroup: string
	queryScope: string
	fields: IndexField[]
}

interface FieldOverride {
	collectionGroup: string
	fieldPath: string
	indexes: (IndexMode & { queryScope: string })[]
}

/** The content of firestore.indexes.json. */
export interface IndexConfig {
	indexes: Index[]
	fieldOverrides: FieldOverride[]
}

/** Every field has these, until an override replaces them. */
const AUTOMATIC_INDEXES: FieldOverride['indexes'] = [
	{ order: 'ASCENDING', queryScope: 'COLLECTION' },
	{ order: 'DESCENDING', queryScope: 'COLLECTION' },
	{ arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' }
]

/** Firestore appends the document id, in the direction of the last field. */
function omitImplicitField({ fields, ...index }: Index): Index {
	const implicitField = {
		fieldPath: DOCUMENT_ID_FIELD,
		order: fields.at(-2)?.order ?? 'ASCENDING'
	}
	return { ...index, fields: fields.filter(field => !isDeepStrictEqual(field, implicitField)) }
}

function addUnique<Item>(items: Item[], item: Item): void {
	if (!items.some(existingItem => isDeepStrictEqual(existingItem, item))) items.push(item)
}

function addSingleFieldIndex(
	{ fieldOverrides }: IndexConfig,
	{ collectionGroup, queryScope }: Index,
	{ fieldPath, ...mode }: IndexField
): void {
	const override = fieldOverrides.find(
		candidate =>
			candidate.collectionGroup === collectionGroup && candidate.fieldPath === fieldPath
	) ?? { collectionGroup, fieldPath, indexes: [...AUTOMATIC_INDEXES] }
	addUnique(override.indexes, { ...mode, queryScope })
	addUnique(fieldOverrides, override)
}

/** Returns `config` with each of `usedIndexes` that it lacks. */
export function addIndexes(config: IndexConfig, usedIndexes: Index[]): IndexConfig {
	const result = {
		indexes: [...config.indexes],
		fieldOverrides: config.fieldOverrides.map(override => ({
			...override,
			indexes: [...override.indexes]
		}))
	}
	for (const index of usedIndexes.map(omitImplicitField)) {
		const [firstField, secondField] = index.fields
		if (secondField) addUnique(result.indexes, index)
		else if (firstField) addSingleFieldIndex(result, index, firstField)
	}
	return result
}

/** A field override in the result replaces the one that `config` has for the same field. */
export function findMissingIndexes(config: IndexConfig, usedIndexes: Index[]): IndexConfig {
	const { indexes, fieldOverrides } = addIndexes(config, usedIndexes)
	return {
		indexes: indexes.slice(config.indexes.length),
		fieldOverrides: fieldOverrides.filter(
			(override, index) => !isDeepStrictEqual(override, config.fieldOverrides[index])
		)
	}
}

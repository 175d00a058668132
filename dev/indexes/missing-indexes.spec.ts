import { addIndexes, findMissingIndexes } from './missing-indexes'

const EMPTY_CONFIG = { indexes: [], fieldOverrides: [] }
const BOARD_FIELD = { fieldPath: 'boardId', order: 'ASCENDING' }
const TIME_FIELD = { fieldPath: 'createdAt', order: 'DESCENDING' }

function buildUsedIndex(queryScope, fields, idOrder = fields.at(-1).order) {
	return {
		collectionGroup: 'posts',
		queryScope,
		fields: [...fields, { fieldPath: '__name__', order: idOrder }]
	}
}

describe('findMissingIndexes', () => {
	it('reports a composite index without its implicit document id', () => {
		const missing = findMissingIndexes(EMPTY_CONFIG, [
			buildUsedIndex('COLLECTION', [BOARD_FIELD, TIME_FIELD])
		])

		expect(missing.indexes).toEqual([
			{
				collectionGroup: 'posts',
				queryScope: 'COLLECTION',
				fields: [BOARD_FIELD, TIME_FIELD]
			}
		])
	})

	it('keeps a document id that sorts against the last field', () => {
		const usedIndex = buildUsedIndex('COLLECTION', [TIME_FIELD], 'ASCENDING')

		expect(findMissingIndexes(EMPTY_CONFIG, [usedIndex]).indexes).toEqual([usedIndex])
	})

	it('reports an index once however often it was used', () => {
		const usedIndex = buildUsedIndex('COLLECTION', [BOARD_FIELD, TIME_FIELD])

		expect(findMissingIndexes(EMPTY_CONFIG, [usedIndex, usedIndex]).indexes).toHaveLength(1)
	})

	it('reports a single-field collection group index as an override that keeps the automatic indexes', () => {
		const missing = findMissingIndexes(EMPTY_CONFIG, [
			buildUsedIndex('COLLECTION_GROUP', [BOARD_FIELD])
		])

		expect(missing.fieldOverrides).toEqual([
			{
				collectionGroup: 'posts',
				fieldPath: 'boardId',
				indexes: [
					{ order: 'ASCENDING', queryScope: 'COLLECTION' },
					{ order: 'DESCENDING', queryScope: 'COLLECTION' },
					{ arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' },
					{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }
				]
			}
		])
	})

	it('reports nothing once the config has the indexes', () => {
		const usedIndexes = [
			buildUsedIndex('COLLECTION', [BOARD_FIELD, TIME_FIELD]),
			buildUsedIndex('COLLECTION_GROUP', [BOARD_FIELD])
		]

		expect(findMissingIndexes(addIndexes(EMPTY_CONFIG, usedIndexes), usedIndexes)).toEqual(
			EMPTY_CONFIG
		)
	})
})

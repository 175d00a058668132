import {
	type Firestore,
	type QueryConstraint,
	collection,
	collectionGroup,
	deleteDoc,
	doc,
	getDoc,
	getDocs,
	limit,
	query,
	setDoc,
	updateDoc
} from 'firebase/firestore/lite'

import type { User } from '@core/account/user'
import { createId } from '@core/id'
import { LIMITS } from '@core/limits'

import { createRecruiter, createVerifiedDoctor } from '../accounts'
import type { TestServerContext } from '../server-context'
import { CALLERS, type CallerName } from './rules-callers'
import { connectRulesClient, createRulesContext } from './rules-project'

interface RulesTarget {
	path: string
	/** The stored document. */
	data: object
	/** Other stored documents that the rule reads, by path. */
	relatedDocuments?: Record<string, object>
	/** What a client creates. Defaults to `data`. */
	createdData?: object
	/** What a client updates. Defaults to `createdData`. */
	changes?: object
	/** The filters of the list query, which is limited to one page. */
	constraints?: QueryConstraint[]
	isCollectionGroup?: boolean
}

const REQUESTS = {
	get: (firestore: Firestore, { path }: RulesTarget) => getDoc(doc(firestore, path)),
	list(firestore: Firestore, { path, constraints = [], isCollectionGroup }: RulesTarget) {
		const { parent } = doc(firestore, path)
		const source = isCollectionGroup
			? collectionGroup(firestore, parent.id)
			: collection(firestore, parent.path)
		return getDocs(query(source, limit(LIMITS.pageSize), ...constraints))
	},
	create: (firestore: Firestore, { path, data, createdData = data }: RulesTarget) =>
		setDoc(doc(firestore, path), createdData),
	update: (
		firestore: Firestore,
		{ path, data, createdData = data, changes = createdData }: RulesTarget
	) => updateDoc(doc(firestore, path), changes),
	delete: (firestore: Firestore, { path }: RulesTarget) => deleteDoc(doc(firestore, path))
}

type Method = keyof typeof REQUESTS

/** A method lists the callers who succeed. Every other caller must be refused. */
interface RulesCase extends Partial<Record<Method, CallerName[]>> {
	/** `id` is unique to the request. `colleague` is a member who never calls. */
	buildTarget(parameters: { owner: User; colleague: User; id: string }): RulesTarget
	/** Defaults to all of `CALLERS`. */
	callerNames?: CallerName[]
}

async function connectCaller(context: TestServerContext, name: CallerName) {
	const { createCaller, overrides, claims, isOwner } = CALLERS[name]
	const account = await createCaller?.(context, overrides)
	const owner = isOwner ? account : await createRecruiter(context)
	const client = connectRulesClient(context, account && { ...account.token, ...claims })
	return { name, client, owner: await owner.readUser() }
}

function writeTargets({ firestore }: TestServerContext, targets: RulesTarget[], { shouldExist }) {
	const batch = firestore.batch()
	for (const { path, data, relatedDocuments = {} } of targets) {
		for (const [relatedPath, relatedData] of Object.entries(relatedDocuments)) {
			batch.set(firestore.doc(relatedPath), relatedData)
		}
		if (shouldExist) batch.set(firestore.doc(path), data)
		else batch.delete(firestore.doc(path))
	}
	return batch.commit()
}

async function isRequestAllowed(request: Promise<unknown>) {
	try {
		await request
		return true
	} catch (error) {
		if (error.code !== 'permission-denied') throw error
		return false
	}
}

/** Tests get, list, create, update and delete on each path, as each of `CALLERS`. */
export function describeRules(casesByPath: Record<string, RulesCase>) {
	let context: TestServerContext
	let colleague: User
	let callers: Awaited<ReturnType<typeof connectCaller>>[]

	beforeAll(async () => {
		context = await createRulesContext()
		colleague = await (await createVerifiedDoctor(context)).readUser()
		callers = await Promise.all(Object.keys(CALLERS).map(name => connectCaller(context, name)))
	})

	async function listAllowedCallers({ buildTarget, callerNames }: RulesCase, method: Method) {
		const testedCallers = callers.filter(({ name }) => callerNames?.includes(name) ?? true)
		const targets = testedCallers.map(({ owner }) =>
			buildTarget({ owner, colleague, id: createId() })
		)

		await writeTargets(context, targets, { shouldExist: method !== 'create' })
		const results = await Promise.all(
			testedCallers.map(({ client }, index) =>
				isRequestAllowed(REQUESTS[method](client, targets[index]))
			)
		)
		// A target can be the caller's own record, which later requests need.
		if (method === 'create') await writeTargets(context, targets, { shouldExist: true })
		return testedCallers
			.filter((_, index) => results[index])
			.map(({ name }) => name)
			.sort()
	}

	describe.each(Object.entries(casesByPath))('%s', (_, rulesCase) => {
		for (const method of Object.keys(REQUESTS) as Method[]) {
			const expectedNames = [...new Set(rulesCase[method])].sort()

			it(`allows ${method} to ${expectedNames.join(', ') || 'nobody'}`, async () => {
				expect(await listAllowedCallers(rulesCase, method)).toEqual(expectedNames)
			})
		}
	})
}

/** Cases for paths that only the API reaches. `{userId}` is the owner's id, and any other `{name}` a new id. */
export function buildApiOnlyCases(pathPatterns: string[]): Record<string, RulesCase> {
	const buildCase = (pathPattern: string): RulesCase => ({
		// The least and the most privileged callers.
		callerNames: ['signedOut', 'recruiterOwner', 'moderator'],
		buildTarget: ({ owner, id }) => ({
			path: pathPattern.replaceAll('{userId}', owner.id).replace(/{\w+}/g, id),
			data: { userId: owner.id, ownerId: owner.id, authorId: owner.id }
		})
	})
	return Object.fromEntries(
		pathPatterns.map(pathPattern => [pathPattern, buildCase(pathPattern)])
	)
}

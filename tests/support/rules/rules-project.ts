import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { deleteApp, initializeApp } from 'firebase/app'
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite'
import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { createId } from '@core/id'

import type { CallerToken } from '@functions/platform/authorize-caller'

import { LOOPBACK_HOST, getPorts } from '@dev/ports'

import { REPOSITORY_ROOT } from '../../../scripts/repository-root'
import { registerCleanup } from '../cleanup'
import { type TestServerContext, createServerContext } from '../server-context'

/** An empty project that enforces the current firestore.rules. */
export async function createRulesContext() {
	const context = createServerContext()
	const rules = await readFile(path.join(REPOSITORY_ROOT, 'firestore.rules'), 'utf8')
	await initializeTestEnvironment({
		projectId: context.projectId,
		firestore: { host: LOOPBACK_HOST, port: getPorts().firestore, rules }
	})
	return context
}

/** Returns a `firebase/firestore/lite` client: the full SDK reopens its stream after each refusal. */
export function connectRulesClient(
	{ projectId }: TestServerContext,
	token: CallerToken | undefined
) {
	setLogLevel('silent')
	const app = initializeApp({ projectId }, createId())
	const firestore = getFirestore(app)
	const mockUserToken = token && {
		sub: token.uid,
		sessionNumber: token.sessionNumber,
		verified: token.verified
	}
	connectFirestoreEmulator(firestore, LOOPBACK_HOST, getPorts().firestore, { mockUserToken })
	registerCleanup(() => deleteApp(app))
	return firestore
}
